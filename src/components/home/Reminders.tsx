import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '~/components/Icon';
import { Notice } from '~/components/Notice';
import type { ClaimStatus } from '~/store/api';
import type { Tone } from '~/theme';
import type { Reminder, ReminderKind } from '~/utils/claims/reminders';

const APPEARANCES: Record<ReminderKind, { icon: IconName; tone: Tone }> = {
  refused: { icon: 'alert-circle', tone: 'error' },
  returned: { icon: 'arrow-undo', tone: 'warning' },
  expiring: { icon: 'time', tone: 'warning' },
};

/** Refused claims need no filter, because they head the unfiltered list. */
const LIST_STATUSES: Partial<Record<ReminderKind, ClaimStatus>> = {
  returned: 'returned',
  expiring: 'draft',
};

export function Reminders({ reminders }: { reminders: Reminder[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openReminder({ kind, claimIds }: Reminder) {
    const [claimId] = claimIds;
    if (claimId && claimIds.length === 1) {
      navigation.navigate('ClaimDetail', { claimId });
    } else {
      navigation.navigate('Tabs', { screen: 'ClaimList', params: { status: LIST_STATUSES[kind] } });
    }
  }

  return reminders.map((reminder) => (
    <Notice
      key={reminder.kind}
      {...APPEARANCES[reminder.kind]}
      title={t(`home.reminders.${reminder.kind}`, { count: reminder.claimIds.length })}
      onPress={() => openReminder(reminder)}
    />
  ));
}
