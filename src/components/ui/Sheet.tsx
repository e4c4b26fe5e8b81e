import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { size, space } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { themedStyles } from '../../hooks/useTheme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** These two stay put while the children scroll. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Keeps one height, for content that grows and shrinks as the student filters it. */
  tall?: boolean;
  /** The children hold no control, so the keyboard needs a stop from which to scroll them. */
  textOnly?: boolean;
  maxWidth?: number;
  /** Scrolls the children this far down, whenever the number changes. */
  scrollTo?: number;
}

/** In a lower window, a pinned header and the keyboard would leave no room for the children. */
const PIN_HEADER_FROM = 700;

/** Rises from the bottom of a phone, and floats in the middle of a wide window. */
export function Sheet({
  visible,
  title,
  onClose,
  children,
  header,
  footer,
  tall,
  textOnly,
  maxWidth = size.sheetWidth,
  scrollTo,
}: Props): ReactElement {
  const styles = useStyles();
  const { wide, height } = useLayout();
  const pinned = height >= PIN_HEADER_FROM;
  const body = useRef<ScrollView>(null);
  useEffect(() => {
    if (scrollTo !== undefined) body.current?.scrollTo({ y: scrollTo, animated: false });
  }, [scrollTo]);

  return (
    <Overlay
      visible={visible}
      label={title}
      onClose={onClose}
      docked={!wide}
      style={[{ maxWidth }, tall && styles.tall]}
    >
      <View style={styles.titleRow}>
        <Text variant="heading" level={2} numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      {header && pinned ? <View style={styles.header}>{header}</View> : null}
      <ScrollView
        ref={body}
        tabIndex={textOnly ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
      >
        {!pinned && header}
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tall: { height: 760 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingLeft: space.lg,
  },
  title: { flex: 1 },
  header: { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.sm },
  body: { padding: space.lg, paddingTop: space.xs, gap: space.md },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
