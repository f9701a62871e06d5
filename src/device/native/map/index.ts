import type { MapKit } from '../../map';
import { Marker } from './Marker';
import { Area, Circle, Line } from './shapes';
import { Surface } from './Surface';

/** Apple's map on iOS, and Google's on Android. */
export const map: MapKit = { Surface, Marker, Line, Area, Circle };
