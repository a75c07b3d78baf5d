import type { ColorName } from '@/style/tokens';
import { type Glyph, Icon } from '../text/Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: Glyph;
  color?: ColorName;
}

export function IconButton({
  icon,
  color = 'accent',
  className = 'rounded-full',
  ...props
}: IconButtonProps) {
  return (
    <Touchable className={`items-center justify-center ${className}`} {...props}>
      <Icon glyph={icon} color={color} size={24} />
    </Touchable>
  );
}
