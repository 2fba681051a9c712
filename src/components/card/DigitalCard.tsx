import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { FontScaleLimit } from '~/components/FontScaleLimit';
import { Notice } from '~/components/Notice';
import { Text } from '~/components/Text';
import { useIsShortWindow } from '~/hooks/useIsShortWindow';
import type { Profile } from '~/store/api';
import { colors, radii, raisedStyle, spacing } from '~/theme';
import { getMalaysiaDate, getYear } from '~/utils/dates';

import { CardIdentity } from './CardIdentity';

const QR_CODE_SIZE = 196;
const COMPACT_QR_CODE_SIZE = 164;

function formatVerificationCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1 ');
}

export function DigitalCard({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const { cardUrl, cardValidYear, cardVerificationCode } = profile.member;
  const qrCodeSize = useIsShortWindow() ? COMPACT_QR_CODE_SIZE : QR_CODE_SIZE;
  const isExpired = cardValidYear < getYear(getMalaysiaDate());

  return (
    <>
      {isExpired && (
        <Notice
          tone="error"
          icon="alert-circle"
          title={t('card.expiredTitle')}
          message={t('card.expiredMessage', { year: cardValidYear })}
        />
      )}
      {/* Larger text would push the QR and verification codes off the screen. */}
      <FontScaleLimit>
        <View style={styles.card}>
          <CardIdentity profile={profile} isExpired={isExpired} />
          <View accessible role="img" aria-label={t('card.qrCode')} style={styles.quietZone}>
            <QRCode
              value={cardUrl}
              size={qrCodeSize}
              color={colors.text}
              backgroundColor={colors.surface}
            />
          </View>
          <View accessible style={styles.verification}>
            <Text variant="caption" color="textMuted" isCentred>
              {t('card.verificationCode')}
            </Text>
            <Text variant="heading" isCentred style={styles.code}>
              {formatVerificationCode(cardVerificationCode)}
            </Text>
          </View>
        </View>
      </FontScaleLimit>
    </>
  );
}

const styles = StyleSheet.create({
  card: { ...raisedStyle, borderRadius: radii.hero, backgroundColor: colors.surface },
  quietZone: { alignSelf: 'center', padding: spacing.xl, paddingBottom: spacing.lg },
  verification: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  code: { letterSpacing: 2 },
});
