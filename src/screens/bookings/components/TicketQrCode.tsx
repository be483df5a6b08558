import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {AppText} from '../../../components/primitives/AppText';
import type {Ticket} from '../../../services/generated/models';
import {useTheme} from '../../../theme/ThemeProvider';
import {formatTicketCode} from '../../../utils/ticketCode';

const QR_CODE_SIZE = 188;

/** Black on white in both themes. The padding is the quiet zone that a scanner needs. */
export function TicketQrCode({ticket}: {ticket: Ticket}) {
  const {t} = useTranslation();
  const {colors} = useTheme();

  return (
    <View className="items-center gap-2">
      <View
        accessible
        role="img"
        aria-label={t('bookings.ticket.qrCode')}
        className="rounded-input bg-white p-6">
        <QRCode
          value={ticket.qrPayload}
          size={QR_CODE_SIZE}
          color={colors.black}
          backgroundColor={colors.white}
        />
      </View>
      <AppText
        // Spaces make a screen reader spell the code.
        aria-label={[...ticket.code].join(' ')}
        variant="heading"
        language="en"
        align="center"
        selectable
        style={styles.code}>
        {formatTicketCode(ticket.code)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({code: {letterSpacing: 3}});
