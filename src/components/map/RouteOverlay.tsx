import type { Point } from '@saturhaul/domain';
import { type ReactElement, useMemo } from 'react';
import type { RouteStop } from '../../store/plan';
import { RouteLine } from './RouteLine';
import { SaleMarker } from './SaleMarker';

interface Props {
  start: Point | null;
  stops: readonly RouteStop[];
  onStopPress?(saleId: string): void;
}

/** Numbered stop markers, and a line from `start` through the unvisited stops. */
export const RouteOverlay = ({ start, stops, onStopPress }: Props): ReactElement => {
  const linePoints = useMemo(() => {
    const unvisitedSales = stops.filter(stop => !stop.visited).map(stop => stop.sale);
    return start ? [start, ...unvisitedSales] : unvisitedSales;
  }, [start, stops]);

  return (
    <>
      <RouteLine points={linePoints} />
      {stops.map(({ sale, number, visited }) => (
        <SaleMarker
          key={sale.id}
          sale={sale}
          stopNumber={number}
          visited={visited}
          onPress={onStopPress}
        />
      ))}
    </>
  );
};
