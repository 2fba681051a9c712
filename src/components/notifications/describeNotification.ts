import type { TFunction } from 'i18next';

import type { DisplayStatus } from '~/components/statusAppearances';
import type { notifications } from '~/i18n/en/notifications';
import type { Notification } from '~/store/api';
import { formatAmount } from '~/utils/amount';

interface NotificationDescription {
  status: DisplayStatus;
  title: string;
  body: string;
}

function getMessageKey(notification: Notification): keyof typeof notifications.messages {
  const { notificationType, audience, toStatus, approvedSen, claimedSen } = notification;
  if (notificationType === 'payment') return 'paid';
  if (audience === 'reviewer') return toStatus === 'verified' ? 'toApprove' : 'toVerify';
  if (toStatus === 'approved' && approvedSen !== claimedSen) return 'partlyApproved';
  // No transition leads to `draft`, although the wire type admits it.
  return toStatus === 'draft' ? 'submitted' : toStatus;
}

export function describeNotification(
  notification: Notification,
  t: TFunction,
): NotificationDescription {
  const messageKey = getMessageKey(notification);
  return {
    status: messageKey === 'paid' ? 'paid' : notification.toStatus,
    title: t(`notifications.messages.${messageKey}.title`),
    body: t(`notifications.messages.${messageKey}.body`, {
      provider: notification.providerName,
      referenceNo: notification.referenceNo,
      claimed: formatAmount(notification.claimedSen),
      approved: formatAmount(notification.approvedSen ?? notification.claimedSen),
      comment: notification.comment ?? '',
    }),
  };
}
