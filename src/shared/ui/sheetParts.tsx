import { BottomSheetBackdrop, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { createStyleHook, RADII } from '../theme';

export function SheetBackdrop({ style, ...props }: ComponentProps<typeof BottomSheetBackdrop>) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, useStyles().backdrop]}
    />
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyleHook((palette) => ({
  backdrop: { backgroundColor: palette.backdrop },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: palette.panel,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: RADII.round,
    backgroundColor: palette.inactiveFill,
  },
}));
