import type { Figure } from '@stemlark/domain/content';
import { useRef, useState, type ReactElement } from 'react';
import { Modal, View, type LayoutRectangle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { space } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useOnLeave } from '../../hooks/useOnLeave';
import { themedStyles } from '../../hooks/useTheme';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { TopLayerSlot } from '../ui/TopLayer';
import { CaptionWords } from './CaptionWords';
import { FigureImage } from './FigureImage';

const MAX_ZOOM = 4;
const ZOOM_STEP = 1.6;
/** A small figure opens no larger than this, past which it blurs. */
const MAX_OPENING_SCALE = 3;

interface Props {
  figure: Figure;
  onClose: () => void;
}

/** A figure on the whole screen: pinch, double tap or use the buttons to zoom, and drag to move. */
export function FigureViewer({ figure, onClose }: Props): ReactElement {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { landscape } = useLayout();
  const zoomer = useRef<ResumableZoomRefType>(null);
  const [stage, setStage] = useState<LayoutRectangle | null>(null);
  useOnLeave(onClose);

  const zoomBy = (factor: number): void =>
    zoomer.current?.zoom(zoomer.current.getState().scale * factor);
  const room = stage && {
    width: Math.min(stage.width - space.lg, figure.width * MAX_OPENING_SCALE),
    height: stage.height - space.lg,
  };
  const width = room && fitContainer(figure.width / figure.height, room).width;
  const caption = (
    <Text variant="small" center numberOfLines={landscape ? 2 : 6}>
      <CaptionWords caption={figure.caption} />
    </Text>
  );

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label="Figure"
      onRequestClose={onClose}
    >
      {/* On Android a Modal is outside the app's own gesture root. */}
      <GestureHandlerRootView
        style={[
          styles.page,
          { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
        ]}
      >
        <Row style={styles.bar}>
          <IconButton variant="disc" icon="close" label="Close" onPress={onClose} />
          <View style={styles.fill}>{landscape && caption}</View>
          <IconButton
            variant="disc"
            icon="remove"
            label="Zoom out"
            onPress={() => zoomBy(1 / ZOOM_STEP)}
          />
          <IconButton variant="disc" icon="add" label="Zoom in" onPress={() => zoomBy(ZOOM_STEP)} />
        </Row>
        <View style={styles.stage} onLayout={(event) => setStage(event.nativeEvent.layout)}>
          {width !== null && (
            <ResumableZoom key={width} ref={zoomer} maxScale={MAX_ZOOM} extendGestures>
              <View style={{ width }}>
                <FigureImage figure={figure} />
              </View>
            </ResumableZoom>
          )}
        </View>
        {!landscape && <View style={styles.foot}>{caption}</View>}
      </GestureHandlerRootView>
      <TopLayerSlot />
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.sheet },
  bar: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  fill: { flex: 1 },
  stage: { flex: 1, overflow: 'hidden' },
  foot: { padding: space.lg },
}));
