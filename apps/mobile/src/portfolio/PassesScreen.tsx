import type { CollectedPass } from '@scenic/core/portfolio/contract';
import { useQuery } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Mountain from 'lucide-react-native/icons/mountain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { queries } from '../api/client';
import { useFormat } from '../i18n/i18n';
import { boundsAround } from '../map/geometry';
import type { MapMarker } from '../map/mapProps';
import { MapView } from '../map/MapView';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Loaded } from '../ui/Loaded';
import { MapSheetLayout } from '../ui/MapSheetLayout';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { BackButton } from '../ui/Screen';
import { Section } from '../ui/Section';
import { SheetHeading } from '../ui/SheetHeading';
import { SheetScroll } from '../ui/SheetScroll';

/** A whole country has thousands. */
const ROWS_AT_A_TIME = 30;
const MAX_MARKERS = 60;
const AROUND_PASS_M = 6000;

const isCrossed = ({ crossedAt }: CollectedPass) => crossedAt !== null;

interface CountryPassesProps {
  country: string | null;
  passes: CollectedPass[];
  onShow: (pass: CollectedPass) => void;
}

function CountryPasses({ country, passes, onShow }: CountryPassesProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [rows, setRows] = useState(ROWS_AT_A_TIME);
  const crossed = passes.filter(isCrossed).length;
  const name = country ? format.country(country) : t('common.unknown');
  return (
    <Section title={`${name} · ${t('compete.of', { value: crossed, target: passes.length })}`}>
      <ProgressBar share={crossed / passes.length} />
      {passes.slice(0, rows).map((pass) => (
        <ListRow
          key={pass.key}
          icon={pass.crossedAt ? CircleCheck : CircleDashed}
          iconColor={pass.crossedAt ? 'scenic' : 'inkSoft'}
          title={pass.name}
          subtitle={
            pass.crossedAt
              ? t('portfolio.passes.crossedOn', { date: format.date(Date.parse(pass.crossedAt)) })
              : undefined
          }
          value={pass.elevationM === null ? undefined : format.height(pass.elevationM)}
          onPress={() => onShow(pass)}
        />
      ))}
      {passes.length > rows && <Button label={t('common.showMore')} onPress={() => setRows(rows + ROWS_AT_A_TIME)} />}
    </Section>
  );
}

export function PassesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(queries.portfolio.passes.queryOptions());
  const [shown, setShown] = useState<CollectedPass>();
  const all = query.data?.passes ?? [];
  const passes = [...all.filter(isCrossed), ...all.filter((pass) => !isCrossed(pass))];
  const marked = passes.filter((pass, i) => i < MAX_MARKERS || pass === shown);
  const markers = marked.map((pass): MapMarker => ({
    ...{ id: pass.key, at: pass, label: pass.name, selected: pass === shown, onPress: () => setShown(pass) },
    ...(isCrossed(pass) ? { kind: 'end', icon: Check } : { kind: 'place', icon: Mountain }),
  }));
  return (
    <MapSheetLayout
      controls={<BackButton kind="floating" />}
      map={(insets) => (
        <MapView insets={insets} markers={markers} fit={boundsAround(shown ? [shown] : marked, AROUND_PASS_M)} />
      )}
      header={<SheetHeading legend={shown?.name ?? t('portfolio.title')} title={t('portfolio.passes.title')} />}
    >
      <SheetScroll>
        <Loaded query={query}>
          {() =>
            passes.length === 0 ? (
              <Notice icon={Mountain} title={t('portfolio.passes.none')} text={t('portfolio.passes.noneText')} />
            ) : (
              [...new Set(passes.map(({ country }) => country))].map((country) => (
                <CountryPasses
                  key={country}
                  country={country}
                  passes={passes.filter((pass) => pass.country === country)}
                  onShow={setShown}
                />
              ))
            )
          }
        </Loaded>
      </SheetScroll>
    </MapSheetLayout>
  );
}
