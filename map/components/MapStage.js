import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import styled, { ThemeProvider } from 'styled-components/native';
import { useSetting } from '../../services/settings';
import SheetTopsContext from '../../ui/components/SheetTopsContext';
import { color, mapTheme } from '../../ui/theme';

/** A screen that a map fills. All that is in it takes the white look. */
export default function MapStage({ children }) {
  const statusStyle = useSetting('baseLayer') === 'satellite' ? 'light' : 'dark';
  const sheetTops = useState([]);
  return (
    <ThemeProvider theme={mapTheme}>
      <Stage>
        {useIsFocused() && <StatusBar style={statusStyle} />}
        <SheetTopsContext value={sheetTops}>{children}</SheetTopsContext>
      </Stage>
    </ThemeProvider>
  );
}

const Stage = styled.View`
  flex: 1;
  overflow: hidden;
  background-color: ${color('row')};
`;
