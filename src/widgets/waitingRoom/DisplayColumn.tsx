import {StyleSheet, View} from 'react-native';

import {NEXT_TOKENS_SHOWN} from '../../../contract/rules/queue/positions';
import type {DoctorQueue} from '../../../contract/schemas/waitingRoom';
import {colors} from '../../shared/theme/colors';
import {radii} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {Text, type TextTone} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {type DisplayCard, fitText, LINE_HEIGHT} from './displayLayout';
import {useNewCall} from './useNewCall';

// Heights, in the card's units.
const PADDING = 0.7;
const NAME = 4;
const FIGURE = 5;
const TOKEN_ROW = 2.6;

type DisplayColumnProps = {
  doctor: DoctorQueue;
  absence?: string;
  card: DisplayCard;
  onCall?: () => void;
};

export const DisplayColumn = ({doctor, absence, card, onCall}: DisplayColumnProps) => {
  const {t} = useTranslation('wait');
  const {displayName, nowServing, nextTokens, waitingCount} = doctor;
  const {width, height, unit, tokensPerRow} = card;
  const isCalling = useNewCall(doctor.calledAt, onCall);
  const innerWidth = width - 2 * PADDING * unit;
  const cell = {
    width: Math.min(Math.floor(innerWidth / tokensPerRow), 4.5 * unit),
    height: TOKEN_ROW * unit,
  };

  const renderLine = (
    text: string,
    units: number,
    tone: TextTone,
    boxUnits = units * LINE_HEIGHT,
  ) => (
    <Text
      variant={units > 1.2 ? 'headline' : 'body'}
      tone={isCalling ? 'inverse' : tone}
      isCentred
      allowFontScaling={false}
      style={fitText(text, {width: innerWidth, height: boxUnits * unit + 1}, units * unit)}>
      {text}
    </Text>
  );

  return (
    <Card
      role="group"
      aria-label={displayName}
      style={[{width, minHeight: height, padding: PADDING * unit}, isCalling && styles.calling]}>
      <View style={[styles.centred, {minHeight: NAME * unit}]}>
        {renderLine(displayName, 1.5, 'ink', NAME)}
      </View>
      <View aria-live="polite" style={[styles.centred, styles.serving]}>
        {renderLine(
          isCalling ? t('display.calling') : (absence ?? t('nowServing')),
          1.2,
          absence ? 'warning' : 'secondary',
        )}
        {renderLine(String(nowServing ?? '–'), FIGURE, nowServing ? 'accent' : 'secondary')}
      </View>
      {renderLine(
        waitingCount > 0 ? t('display.next', {people: waitingCount}) : t('nobodyWaiting'),
        1,
        'secondary',
      )}
      <View style={[styles.tokens, {height: (cell.height * NEXT_TOKENS_SHOWN) / tokensPerRow}]}>
        {nextTokens.map((token, index) => (
          <View key={index} style={[cell, {padding: 0.15 * unit}]}>
            <View style={[styles.centred, styles.token]}>
              <Text
                variant="headline"
                isCentred
                allowFontScaling={false}
                style={fitText(String(token), {...cell, width: 0.8 * cell.width}, 1.5 * unit)}>
                {token}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  calling: {backgroundColor: colors.success},
  centred: {justifyContent: 'center'},
  serving: {flexGrow: 1},
  tokens: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignContent: 'flex-start',
  },
  token: {flex: 1, borderRadius: radii.pill, backgroundColor: colors.field},
});
