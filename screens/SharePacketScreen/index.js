import { QueryView } from '../../components/ui/QueryView';
import { usePacketActivitiesQuery } from '../../hooks/packets/usePackets';
import { PacketForm } from './PacketForm';

const NO_IDS = [];

/** Shares the cards `route.params.cardIds` with a choice of activities, starting from `activityIds`. */
export function SharePacketScreen({ route }) {
  const { cardIds = NO_IDS, activityIds = NO_IDS } = route.params;
  const query = usePacketActivitiesQuery({ cardIds, activityIds });
  return (
    <QueryView query={query}>
      {({ activities, proposedIds }) => (
        <PacketForm activities={activities} cardIds={cardIds} initialActivityIds={proposedIds} />
      )}
    </QueryView>
  );
}
