import uniqBy from 'lodash/uniqBy';
import { boxAround, circle, columns, line, oval, rect, rows, spokes } from '../outlines';
import { fill, glow, group, stroke } from './basics';
import { frameMap } from './framing';
import { loadTiles, routeOn, terrain } from './map';

const SQUASH = 0.6;
const LIFT = 85;

/** A round map that lies flat at `x, y`, with the route floating over it on beams of light. */
export const hologram = (x, y, radius, style) =>
  async function drawHologram({ trace, coarseness, atlas }) {
    const { water, coast, route, border } = style.colors;
    const disc = boxAround(x, y, 2 * radius);
    const frame = frameMap(trace, disc, { margins: 0.36 * radius, coarseness });
    const raised = (height) => (point) => {
      const [across, down] = frame.at(point);
      return [across, y + (down - y) * SQUASH - height];
    };
    const feet = uniqBy(trace.stops.map(raised(0)), (foot) =>
      foot.map((it) => Math.round(it / 14)).join(),
    );

    return [
      glow(oval(boxAround(x, y, 3 * radius, 2.2 * radius)), coast, 0.3),
      group(
        { transform: `translate(0 ${y * (1 - SQUASH)}) scale(1 ${SQUASH})` },
        [70, 46, 22].map((drop) =>
          stroke(circle(x, y + drop, radius), coast, 1.5, { opacity: 0.6 - drop / 150 }),
        ),
        group(
          { clip: oval(disc) },
          fill(rect(disc), water),
          terrain(frame, await loadTiles(frame, atlas), style),
          stroke(rows(disc, 27) + columns(disc, 27), coast, 0.7, { opacity: 0.25 }),
        ),
        stroke(oval(disc), coast, 2.5),
        stroke(spokes(x, y, radius + 6, radius + 14, 120), coast, 1.2, { opacity: 0.7 }),
        stroke(circle(x, y, radius + 22), border, 3, { dash: [130, 60, 20, 60] }),
      ),
      stroke(feet.map((foot) => oval(boxAround(...foot, 16, 16 * SQUASH))).join(''), route),
      stroke(
        feet.map(([across, down]) => line([across, down], [across, down - LIFT])).join(''),
        route,
        1.2,
        { opacity: 0.55 },
      ),
      routeOn(trace, { ...frame, at: raised(LIFT) }, style, {
        glow: true,
        weight: 3,
        names: { font: 'mono', size: 12, isUpperCase: true },
      }).parts,
    ];
  };
