import {createContext, Fragment, useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';

export const SheetHostContext = createContext(null);

/**
 * Draws open sheets above `children`. Sheets do not use the native Modal, because iOS cannot
 * present a picker, a mail composer or a second modal while one is being dismissed.
 */
export function SheetHost({children}) {
  const [sheetsById, setSheetsById] = useState({});
  const setSheet = useCallback(
    (id, element) => setSheetsById(current => ({...current, [id]: element})),
    [],
  );
  const openSheets = Object.entries(sheetsById).filter(([, element]) => element !== null);

  return (
    <SheetHostContext value={setSheet}>
      <View aria-hidden={openSheets.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {openSheets.map(([id, element]) => (
        <Fragment key={id}>{element}</Fragment>
      ))}
    </SheetHostContext>
  );
}

const styles = StyleSheet.create({content: {flex: 1}});
