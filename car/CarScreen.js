import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ThemeProvider } from 'styled-components/native';
import MapStage from '../map/components/MapStage';
import IncidentSheet from '../map/traffic/IncidentSheet';
import SearchPanel from '../places/components/SearchPanel';
import { useServices } from '../services/ServicesContext';
import useStoreInView from '../ui/hooks/useStoreInView';
import { carTheme } from '../ui/theme';
import CarChrome from './components/CarChrome';
import CarMap from './components/CarMap';
import SuggestionList from './components/SuggestionList';
import useLocationPrompt from './hooks/useLocationPrompt';
import useViewpoint from './hooks/useViewpoint';
import { SEARCH_LABEL } from './words';

/** The dashboard on the phone itself, in a holder. Leaving the screen does not end a drive. */
export default function CarScreen({ navigation }) {
  const { dashboard, drivers } = useServices();
  const state = useStoreInView(dashboard.store, (all) => all);
  const view = useViewpoint();
  const [isSearching, setIsSearching] = useState(false);
  const [incident, setIncident] = useState(null);
  const locationDialog = useLocationPrompt(state.stage === 'preview');
  useFocusEffect(drivers.keepAwake);

  return (
    <MapStage>
      {useIsFocused() && <StatusBar style="light" />}
      <CarMap state={state} view={view} onIncidentPress={setIncident} />
      <ThemeProvider theme={carTheme}>
        <CarChrome
          state={state}
          view={view}
          onSearch={() => setIsSearching(true)}
          onLeave={navigation.goBack}
        />
        {isSearching && (
          <SearchPanel
            label={SEARCH_LABEL}
            Suggestions={SuggestionList}
            onPick={dashboard.choose}
            onClose={() => setIsSearching(false)}
          />
        )}
      </ThemeProvider>
      {incident && !isSearching && (
        <IncidentSheet
          incident={incident}
          traffic={state.traffic}
          onClose={() => setIncident(null)}
        />
      )}
      {locationDialog}
    </MapStage>
  );
}
