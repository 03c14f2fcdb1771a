import { rankPartners } from '@tarnway/core/compare/rankPartners';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { ID_FIELD, PARTNER_KIND } from '../services/comparisons';
import { useServices } from '../services/ServicesContext';
import { outlineOf } from '../services/storage/lineCollection';
import EmptyState from '../ui/components/EmptyState';
import Label from '../ui/components/Label';
import { KIND_LOOKS } from '../ui/route/kindLooks';
import LineGoneState from '../ui/route/LineGoneState';
import SavedLineList from '../ui/route/SavedLineList';

/** The ranking looks at few outlines, so each is decoded only when it is asked for. */
const candidateOf = (summary) => ({
  summary,
  bbox: summary.bbox,
  distanceM: summary.distanceM,
  activity: summary.activity,
  get outline() {
    return outlineOf(summary);
  },
});

function likeliestFirst(chosen, records) {
  const candidates = Array.from(records.values(), candidateOf);
  return rankPartners(candidateOf(chosen), candidates).map(({ summary }) => summary);
}

/** Picks a route for a track, or a track for a route. Its params are that one's `{kind, id}`. */
export default function PartnerScreen({ navigation, route }) {
  const { kind, id } = route.params;
  const partnerKind = PARTNER_KIND[kind];
  const services = useServices();
  const chosen = useStore(services[kind].store, (state) => state.records.get(id));
  const { records } = useStore(services[partnerKind].store);
  const partners = useMemo(() => chosen && likeliestFirst(chosen, records), [chosen, records]);
  const handlePick = useCallback(
    (partner) =>
      navigation.replace('Compare', { [ID_FIELD[kind]]: id, [ID_FIELD[partnerKind]]: partner.id }),
    [navigation, kind, partnerKind, id],
  );

  if (!chosen) return <LineGoneState />;
  const { noun, icon, howToGetOne } = KIND_LOOKS[partnerKind];
  const hint = (
    <Label tone="muted" numberOfLines={4}>
      Choose a {noun} to compare with “{chosen.name}”. The likeliest comes first.
    </Label>
  );
  return (
    <SavedLineList
      kind={partnerKind}
      summaries={partners}
      header={partners.length > 0 ? hint : null}
      empty={<EmptyState icon={icon} title={`No ${noun} to compare with`} text={howToGetOne} />}
      onPress={handlePick}
    />
  );
}
