import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {type PropsWithChildren, type ReactNode, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, type TextInstance, View} from 'react-native';

import {useSafeBottomInset} from '../../hooks/layout/useBottomInset';
import {useTopInset} from '../../hooks/layout/useTopInset';
import {SectionHeader} from '../layout/SectionHeader';
import {IsInSheetContext} from '../primitives/AppTextInput';
import {CoverableView} from './CoverableView';
import {useSheetPresentation} from './useSheetPresentation';

const TALL_SNAP_POINTS = ['92%'];

/** VoiceOver skips only the siblings of a modal view, so this one encloses the whole sheet. */
function ModalContainer({children}: PropsWithChildren) {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  const {t} = useTranslation();

  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.closeHint')}
    />
  );
}

function Background({style}: BottomSheetBackgroundProps) {
  return <View style={style} className="rounded-t-sheet bg-surface" />;
}

function Handle() {
  return <View className="my-2.5 h-1 w-12 self-center rounded-full bg-border" />;
}

/** The props with which a screen controls a sheet. */
export interface SheetControlProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet: a drag, the backdrop or Android's back button. */
  onClose: () => void;
}

export interface SheetProps extends SheetControlProps {
  title: string;
  headerAction?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Stays visible with the title. The sheet gets a fixed height, because its results change. */
  searchField?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  isOpen,
  onClose,
  title,
  headerAction,
  footer,
  searchField,
  children,
}: SheetProps) {
  const {sheetId, modalRef, handleDismiss} = useSheetPresentation(isOpen, onClose);
  const titleRef = useRef<TextInstance>(null);
  const topInset = useTopInset();
  const bottomInset = useSafeBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const isTall = searchField !== undefined;
  const header = <SectionHeader title={title} titleRef={titleRef} action={headerAction} />;

  function focusTitle(snapIndex: number) {
    if (snapIndex === 0 && titleRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onChange={focusTitle}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={topInset}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enableDynamicSizing={!isTall}
      enableOverDrag={false}
      // Removes the padding below the screen, which a scroll to a control could bring into view.
      overDragResistanceFactor={0}
      keyboardBlurBehavior="restore"
      // An accessible container would hide its controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      containerComponent={ModalContainer}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}>
      <IsInSheetContext value={true}>
        <CoverableView
          sheetId={sheetId}
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}>
          {isTall && (
            <View className="gap-4 px-gutter pb-3 pt-1">
              {header}
              {searchField}
            </View>
          )}
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}>
            <View
              className="gap-4 px-gutter pt-1"
              style={{paddingBottom: footer ? footerHeight + 8 : bottomInset}}>
              {!isTall && header}
              {children}
            </View>
          </BottomSheetScrollView>
          {footer && (
            <View
              className="absolute bottom-0 w-full gap-3 bg-surface px-gutter pt-3"
              style={{paddingBottom: bottomInset}}
              onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
              {footer}
            </View>
          )}
        </CoverableView>
      </IsInSheetContext>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({container: {pointerEvents: 'box-none'}});
