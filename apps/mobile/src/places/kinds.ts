import type { PlaceKind, Poi } from '@scenic/core/places/place';
import type { TFunction } from 'i18next';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Beer from 'lucide-react-native/icons/beer';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Building from 'lucide-react-native/icons/building';
import Coffee from 'lucide-react-native/icons/coffee';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Fuel from 'lucide-react-native/icons/fuel';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Signpost from 'lucide-react-native/icons/signpost';
import SquareParking from 'lucide-react-native/icons/square-parking';
import TrainFront from 'lucide-react-native/icons/train-front';
import Utensils from 'lucide-react-native/icons/utensils';
import type { Glyph } from '../ui/Icon';

export const KIND_ICONS: Record<PlaceKind, Glyph> = {
  fuel: Fuel,
  charger: PlugZap,
  cafe: Coffee,
  restaurant: Utensils,
  viewpoint: Binoculars,
  parking: SquareParking,
  city: Building,
  town: Building,
  village: House,
  district: Building,
  hamlet: House,
  pub: Beer,
  lodging: BedDouble,
  sight: Landmark,
  station: TrainFront,
  pass: Mountain,
  peak: MountainSnow,
  locality: MapPin,
  street: Signpost,
  address: MapPin,
  coordinates: Crosshair,
};

/** Most car parks and viewpoints have no name. */
export const poiName = ({ name, category }: Poi, t: TFunction): string => name || t(`places.kind.${category}`);

export const joinFacts = (...facts: (string | null | undefined | false)[]): string => facts.filter(Boolean).join(' · ');
