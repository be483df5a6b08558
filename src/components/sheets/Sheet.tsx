import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useSafeBottomInset} from '../../hooks/layout/useBottomInset';
import {useTopInset} from '../../hooks/layout/useTopInset';
import {SectionHeader} from '../layout/SectionHeader';
import {IsInSheetContext} from '../primitives/AppTextInput';
import {useSheetPresentation} from './useSheetPresentation';

const TALL_SNAP_POINTS = ['92%'];

function Backdrop(props: BottomSheetBackdropProps) {
  const {t} = useTranslation();

  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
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

interface SheetProps extends SheetControlProps {
  title: string;
  headerAction?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Gives the sheet a fixed height, for content whose length changes, such as search results. */
  isTall?: boolean;
  children: ReactNode;
}

export function Sheet({
  isOpen,
  onClose,
  title,
  headerAction,
  footer,
  isTall = false,
  children,
}: SheetProps) {
  const {modalRef, handleDismiss} = useSheetPresentation(isOpen, onClose);
  const topInset = useTopInset();
  const bottomInset = useSafeBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <BottomSheetModal
      ref={modalRef}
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
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}>
      <IsInSheetContext value={true}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="flex-1">
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}>
            <View
              className="gap-4 px-gutter pt-1"
              style={{paddingBottom: footer ? footerHeight + 8 : bottomInset}}>
              <SectionHeader title={title} action={headerAction} />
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
        </View>
      </IsInSheetContext>
    </BottomSheetModal>
  );
}
