import {addYears} from 'date-fns/addYears';
import {DayPicker} from 'react-day-picker';
import {enIN} from 'react-day-picker/locale/en-IN';
import {hi} from 'react-day-picker/locale/hi';
import 'react-day-picker/style.css';
import {ScrollView, StyleSheet} from 'react-native';

import type {DatePickerProps} from '../../src/shared/device/controls';
import {fromPickerDate, toPickerDate} from '../../src/shared/device/pickerDates';
import {colors} from '../../src/shared/theme/colors';
import {sizes, space} from '../../src/shared/theme/metrics';
import {Button} from '../../src/shared/ui/Button';
import {CentredPanel} from '../../src/shared/ui/modals/CentredPanel';
import {ModalLayer} from '../../src/shared/ui/modals/ModalLayer';
import {Text} from '../../src/shared/ui/Text';
import {useTranslation} from '../../src/shared/ui/useTranslation';

const PANEL_WIDTH = 360;
const YEARS_BACK = 120;
const YEARS_AHEAD = 5;

const CALENDAR_STYLE = {
  alignSelf: 'center',
  color: colors.ink,
  fontFamily: 'system-ui, sans-serif',
  '--rdp-accent-color': colors.accent,
  '--rdp-day_button-width': '44px',
  '--rdp-day_button-height': '44px',
  '--rdp-nav_button-width': '44px',
  '--rdp-nav_button-height': '44px',
  '--rdp-disabled-opacity': 0.35,
};

const PART_STYLES = {caption_label: {minHeight: sizes.target, paddingLeft: space.sm}};

export const CalendarDialog = ({value, min, max, title, onPick, onCancel}: DatePickerProps) => {
  const {t, i18n} = useTranslation();
  const [selected, first, last] = [value, min, max].map(toPickerDate);

  return (
    <ModalLayer label={title} onDismiss={onCancel}>
      <CentredPanel maxWidth={PANEL_WIDTH}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" aria-level={2} variant="rowTitle" isCentred>
            {title}
          </Text>
          <DayPicker
            autoFocus
            fixedWeeks
            required
            mode="single"
            captionLayout="dropdown"
            locale={i18n.language === 'hi' ? hi : enIN}
            selected={selected}
            defaultMonth={selected}
            startMonth={first ?? addYears(new Date(), -YEARS_BACK)}
            endMonth={last ?? addYears(first ?? new Date(), YEARS_AHEAD)}
            disabled={[first ? {before: first} : false, last ? {after: last} : false]}
            onSelect={date => onPick(fromPickerDate(date))}
            style={CALENDAR_STYLE}
            styles={PART_STYLES}
          />
          <Button variant="grey" label={t('actions.cancel')} onPress={onCancel} />
        </ScrollView>
      </CentredPanel>
    </ModalLayer>
  );
};

const styles = StyleSheet.create({
  content: {gap: space.sm, padding: space.gutter, paddingTop: space.xl},
});
