import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStrings } from '../hooks/useStrings';
import { commonStrings } from '../localization/strings/common';
import { createThemedStyles } from '../styles/createThemedStyles';
import { RADII, SIZES, SPACING } from '../styles/tokens';
import { IconButton } from './IconButton';
import { KeyboardAvoidingRoot } from './KeyboardAvoidingRoot';
import { TitleBlock } from './TitleBlock';

interface BottomSheetProps {
  title: string;
  subtitle?: string;
  /** Called for Android back, the close button and a press outside the sheet. */
  onClose(): void;
  children: ReactNode;
}

/** A modal sheet that is open while it is mounted. Its content scrolls. */
export function BottomSheet({
  title,
  subtitle,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const strings = useStrings(commonStrings);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => onClose()}
    >
      <View style={styles.scrim}>
        <KeyboardAvoidingRoot>
          <SafeAreaView edges={['top', 'left', 'right']} style={styles.window}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => onClose()}
              style={StyleSheet.absoluteFill}
            />
            <SafeAreaView edges={['bottom']} style={styles.sheet}>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                <View style={styles.header}>
                  <TitleBlock
                    variant="title"
                    title={title}
                    subtitle={subtitle}
                  />
                  <IconButton
                    icon="close"
                    color="secondaryText"
                    label={strings.close}
                    onPress={onClose}
                  />
                </View>
                {children}
              </ScrollView>
            </SafeAreaView>
          </SafeAreaView>
        </KeyboardAvoidingRoot>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  window: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.sheetMaxWidth,
    marginTop: SPACING.sm,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: SPACING.md, padding: SPACING.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.sm,
  },
}));
