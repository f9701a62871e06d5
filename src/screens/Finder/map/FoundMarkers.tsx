import type { Sale } from '@saturhaul/domain';
import { type ReactNode, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { SaleMarker } from '../../../components/map/SaleMarker';
import type { MapRegion } from '../../../device/map';
import { useStableCallback } from '../../../libs/hooks/useStableCallback';
import { useAppSelector } from '../../../store/hooks';
import { selectKeywordOf } from '../../../store/search/markerColor.selectors';
import { selectBrowsedStops, selectMappedSales } from '../../../store/search/results.selectors';
import { getVisibleClusters, indexSales } from '../../../libs/utils/cluster.utils';
import { ClusterMarker } from '../../../components/map/ClusterMarker';

interface Props {
  region: MapRegion;
  selected: Sale | undefined;
  onSalePress(saleId: string): void;
  onClusterPress(sales: Sale[]): void;
}

export const FoundMarkers = ({
  region,
  selected,
  onSalePress,
  onClusterPress,
}: Props): ReactNode => {
  const { width } = useWindowDimensions();
  const sales = useAppSelector(selectMappedSales);
  const stops = useAppSelector(selectBrowsedStops);
  const keywordOf = useAppSelector(selectKeywordOf);
  const index = useMemo(() => indexSales(sales), [sales]);

  const { unclusteredSales, clusters } = useMemo(() => {
    const neverClustered = [...stops.map(stop => stop.sale), ...(selected ? [selected] : [])];
    const byId = new Map(neverClustered.map(sale => [sale.id, sale]));
    return {
      unclusteredSales: [...byId.values()],
      clusters: getVisibleClusters(index, region, width, new Set(byId.keys())),
    };
  }, [index, region, width, stops, selected]);

  const pressSale = useStableCallback(onSalePress);
  const pressCluster = useStableCallback((key: string) => {
    const cluster = clusters.find(candidate => candidate.key === key);
    if (cluster) {
      onClusterPress(cluster.sales);
    }
  });

  // In a fixed order, since Android's map redraws a marker that moves among its siblings.
  const singles = [
    ...unclusteredSales,
    ...clusters.flatMap(cluster => (cluster.sales.length === 1 ? cluster.sales : [])),
  ].sort((one, other) => (one.id < other.id ? -1 : 1));

  return (
    <>
      {clusters
        .filter(cluster => cluster.sales.length > 1)
        .map(({ key, lat, lng, sales: members }) => (
          <ClusterMarker
            key={key}
            clusterKey={key}
            lat={lat}
            lng={lng}
            count={members.length}
            {...members.map(sale => keywordOf(sale)).find(Boolean)}
            onPress={pressCluster}
          />
        ))}
      {singles.map(sale => {
        const stop = stops.find(candidate => candidate.sale.id === sale.id);
        return (
          <SaleMarker
            key={sale.id}
            sale={sale}
            stopNumber={stop?.number}
            visited={stop?.visited}
            selected={sale.id === selected?.id}
            onPress={pressSale}
          />
        );
      })}
    </>
  );
};
