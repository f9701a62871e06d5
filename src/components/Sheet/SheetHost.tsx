import { PortalProvider } from '@gorhom/portal';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { OpenSheetsContext } from './sheetContexts';

/** Draws sheets over its children, and keeps screen readers out of what they cover. */
export const SheetHost = ({ children }: { children: ReactNode }): ReactElement => {
  const openSheets = useState<string[]>([]);
  const signingIn = useAppSelector(state => state.signInPrompt.open);
  const covered = openSheets[0].length > 0 && !signingIn;
  return (
    <OpenSheetsContext value={openSheets}>
      <PortalProvider>
        <View aria-hidden={covered} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </PortalProvider>
    </OpenSheetsContext>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
