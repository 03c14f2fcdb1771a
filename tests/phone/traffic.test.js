import { fireEvent, screen } from '@testing-library/react-native';
import { Marker, Polyline } from 'react-native-maps';
import { ink } from '../../ui/theme';
import { answers } from './support/fakeNetwork';
import { launchApp } from './support/launchApp';

jest.useFakeTimers();

const JAM = {
  id: 'DE/1',
  country: 'DE',
  kind: 'jam',
  title: 'Traffic jam',
  road: 'A96',
  lat: 47.13,
  lon: 9.55,
  line: [[9.55, 47.13], [9.55, 47.14], [9.56, 47.16]], // prettier-ignore
  source: 'The road authority',
};

test('the phone’s map draws a jam, whose sign opens its sheet', async () => {
  const updatedAt = new Date(Date.now() - 3 * 60_000).toISOString();
  const countries = [{ code: 'DE', name: 'Germany', roads: 'motorways', updatedAt }];
  answers['/traffic'] = { countries, isPartial: false, incidents: [JAM], omitted: 0 };
  const map = await launchApp();
  fireEvent.press(screen.getByRole('button', { name: 'Map layers' }));
  await screen.findByText('Germany: motorways only.');
  fireEvent(screen.getByLabelText('Traffic'), 'valueChange', true);

  const isJam = ({ props }) => props.strokeColor === ink.incidents.jam;
  expect(map.findAllByType(Polyline).find(isJam).props.coordinates).toHaveLength(3);
  const sign = map.findByType(Marker);
  expect(sign.props.coordinate).toEqual({ latitude: 47.13, longitude: 9.55 });

  fireEvent.press(sign, { nativeEvent: {}, stopPropagation() {} });
  await screen.findByText('Source: The road authority');
  expect(screen.getByText('Updated 3 min ago')).toBeTruthy();
});
