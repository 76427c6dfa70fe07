import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {colors} from '../theme/colors';
import {radii, space} from '../theme/metrics';
import {Divider} from './Divider';

type CardProps = ViewProps & {
  /** `rows` draws a line between children, `form` pads for fields, `text` pads for prose. */
  variant?: 'plain' | 'rows' | 'form' | 'text';
};

const divide = (children: ReactNode) =>
  Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));

export const Card = ({variant = 'plain', children, style, ...rest}: CardProps) => (
  <View
    {...rest}
    style={[
      styles.card,
      variant === 'form' && styles.form,
      variant === 'text' && styles.text,
      style,
    ]}>
    {variant === 'rows' ? divide(children) : children}
  </View>
);

const styles = StyleSheet.create({
  card: {backgroundColor: colors.surface, borderRadius: radii.card, overflow: 'hidden'},
  form: {paddingVertical: space.lg, paddingHorizontal: space.gutter, gap: space.xs},
  text: {padding: space.lg, gap: space.sm},
});
