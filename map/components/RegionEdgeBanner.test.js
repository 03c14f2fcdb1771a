import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'styled-components/native';
import { createStore } from 'zustand';
import { bboxCenter, bboxRing } from '@tarnway/core/geo/bbox';
import { ServicesContext } from '../../services/ServicesContext';
import useRegion from '../../services/useRegion';
import { mapTheme } from '../../ui/theme';
import RegionEdgeBanner from './RegionEdgeBanner';

jest.mock('../../services/useRegion');

test('it shows beyond the outline although within the box, and leads back inside', async () => {
  useRegion.mockReturnValue({
    name: 'Narrowland',
    bbox: [9, 47, 10, 48],
    outline: [[bboxRing([9, 47, 9.2, 48])], [bboxRing([9.9, 47, 10, 48])]],
    center: { lat: 47.5, lon: 9.1 },
  });
  const lastView = createStore(() => ({
    regionName: 'Narrowland',
    camera: { center: { lat: 47.5, lon: 9.5 } },
  }));
  const handleShow = (bbox) => lastView.setState({ camera: { center: bboxCenter(bbox) } });
  render(
    <ServicesContext value={{ lastView }}>
      <ThemeProvider theme={mapTheme}>
        <RegionEdgeBanner onShow={handleShow} />
      </ThemeProvider>
    </ServicesContext>,
  );
  expect(screen.getByText('Trail detail ends here')).toBeTruthy();
  await act(async () => fireEvent.press(screen.getByText('Go there')));
  expect(screen.queryByText('Trail detail ends here')).toBeNull();
});
