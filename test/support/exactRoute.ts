import { metersBetween } from '@saturhaul/domain';
import loadHighs from 'highs';
import type { RouteCase } from './routeShapes';

interface Leg {
  name: string;
  ends: number[];
  meters: number;
}

const highs = await loadHighs();

const sumOf = (legs: Leg[]) => legs.map(leg => leg.name).join(' + ');

const connectedGroups = (nodeCount: number, legs: Leg[]) => {
  let groups = Array.from({ length: nodeCount }, (_, node) => [node]);
  for (const { ends } of legs) {
    const joined = groups.filter(group => ends.some(end => group.includes(end)));
    groups = [...groups.filter(group => !joined.includes(group)), joined.flat()];
  }
  return groups;
};

/**
 * The proven shortest open path, as an integer program: choose legs so that each stop has two, then
 * forbid each loop that turns up and solve again. A free last node lets the path end anywhere.
 */
export const provenShortestMeters = ({ start, stops }: RouteCase): number => {
  const points = [start, ...stops, null];
  const legs = points.flatMap((to, high) =>
    points.slice(0, high).map((from, low) => ({
      name: `leg${low}_${high}`,
      ends: [low, high],
      meters: from && to ? metersBetween(from, to) : 0,
    })),
  );
  const constraints = points.map((point, node) => {
    const degree = node === 0 || !point ? 1 : 2;
    return `${sumOf(legs.filter(leg => leg.ends.includes(node)))} = ${degree}`;
  });

  for (;;) {
    const solution = highs.solve(
      [
        'Minimize',
        legs.map(leg => `${leg.meters} ${leg.name}`).join(' + '),
        'Subject To',
        ...constraints,
        'Binary',
        ...legs.map(leg => leg.name),
        'End',
      ].join('\n'),
      { output_flag: false, mip_rel_gap: 0 },
    );
    if (solution.Status !== 'Optimal') {
      throw new Error(`highs ended with ${solution.Status}.`);
    }
    const chosen = legs.filter(leg => solution.Columns[leg.name].Primal > 0.5);
    const loops = connectedGroups(points.length, chosen).filter(group => !group.includes(0));
    if (loops.length === 0) {
      return chosen.reduce((sum, leg) => sum + leg.meters, 0);
    }
    for (const loop of loops) {
      const inside = legs.filter(leg => leg.ends.every(end => loop.includes(end)));
      constraints.push(`${sumOf(inside)} <= ${loop.length - 1}`);
    }
  }
};
