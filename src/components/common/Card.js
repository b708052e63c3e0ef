import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

export const CARD_CLASS_NAME = 'rounded-2xl border border-border bg-card';
/** A small control or tile. Its border is visible in the light theme, where `inset` is white. */
export const INSET_CLASS_NAME = 'border border-insetBorder bg-inset';

/** A flat bordered surface. The caller sets its padding; cards are never nested. */
export function Card({ className = '', ...props }) {
  return <View className={`${CARD_CLASS_NAME} ${className}`} {...props} />;
}

/** A card of rows with a divider between each two. */
export function ListCard({ children, className = '', ...props }) {
  return (
    <Card className={`px-4 ${className}`} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
