import type { MapKit } from '../../../src/device/map';
import { Marker } from './Marker';
import { Area, Circle, Line } from './shapes';
import { Surface } from './Surface';

export const mapKit: MapKit = { Surface, Marker, Line, Area, Circle };
