import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Repeat from 'lucide-react-native/icons/repeat';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { pickFile } from '../device/files';
import { SavePlanButton } from '../library/SavePlanButton';
import { useCursor } from '../route/cursor';
import { DriveButtons } from '../route/DriveButtons';
import { RouteBody } from '../route/RouteBody';
import { useSettings } from '../settings/settingsStore';
import { space } from '../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { MapSheetLayout } from '../ui/MapSheetLayout';
import { Segmented } from '../ui/Segmented';
import { SheetScroll } from '../ui/SheetScroll';
import { useFileImport, useImportedFile } from './importedFile';
import { ImportedHeading, MatchReport } from './ImportedView';
import { ImportStatus } from './ImportStatus';
import { useOpenedFile } from './openedFile';
import type { Plan } from './plan';
import { PlanEditor } from './PlanEditor';
import { PlannerMap } from './PlannerMap';
import { planOptions } from './planRequest';
import { PlanResults } from './PlanResults';
import { setPlanOptions, undoEdit, useCanUndo, usePlan } from './planStore';
import { usePlanName } from './pointName';
import { TapMenu, type Tapped } from './TapMenu';
import { usePlannedRoutes } from './usePlannedRoutes';

export function PlannerScreen(): ReactNode {
  const { t } = useTranslation();
  const plan = usePlan();
  const settings = useSettings();
  const planned = usePlannedRoutes();
  const planName = usePlanName(plan);
  const imported = useImportedFile((file) => file.route);
  const fileImport = useFileImport();
  useOpenedFile(fileImport.mutate);
  const cursor = useCursor();
  const canUndo = useCanUndo();
  // A tap belongs to the plan that it was made on: after any edit, its question is out of date.
  const [tap, setTap] = useState<{ plan: Plan; tapped: Tapped } | null>(null);
  const tapped = tap?.plan === plan ? tap.tapped : null;
  const [isReordering, setReordering] = useState(false);

  const name = imported?.name ?? planName;
  const directions = imported?.directions ?? planned.chosen;

  async function importFile() {
    const file = await pickFile();
    if (file) fileImport.mutate(file);
  }

  const controls = tapped ? (
    <TapMenu tapped={tapped} onClose={() => setTap(null)} />
  ) : (
    canUndo && <IconButton kind="floating" icon={Undo2} label={t('common.undo')} onPress={undoEdit} />
  );

  return (
    <MapSheetLayout
      map={(insets) => (
        <PlannerMap
          planned={planned}
          imported={imported}
          tapped={tapped}
          cursor={cursor}
          insets={insets}
          onTap={(what) => setTap({ plan, tapped: what })}
        />
      )}
      controls={
        <>
          {!imported && controls}
          {directions && !tapped && (
            <View style={styles.save}>
              <SavePlanButton name={name} directions={directions} />
            </View>
          )}
        </>
      }
      header={
        <View style={styles.header}>
          {imported ? (
            <ImportedHeading name={name} />
          ) : (
            <Segmented
              options={[
                { value: 'trip', label: t('planner.mode.trip'), icon: MoveUpRight },
                { value: 'loop', label: t('planner.mode.loop'), icon: Repeat },
              ]}
              value={plan.mode}
              onChange={(mode) => setPlanOptions({ mode })}
            />
          )}
          <ImportStatus fileImport={fileImport} />
        </View>
      }
      footer={
        directions && (
          <DriveButtons
            name={name}
            directions={directions}
            options={planOptions(plan, settings)}
            busy={!imported && planned.isOutdated && planned.isWorking}
          />
        )
      }
    >
      <SheetScroll key={imported ? 'file' : plan.mode} scrollEnabled={!isReordering}>
        {imported ? (
          <>
            <MatchReport route={imported} />
            <RouteBody name={name} directions={imported.directions} cursor={cursor} />
          </>
        ) : (
          <>
            <PlanEditor onDragging={setReordering} />
            <PlanResults name={name} planned={planned} cursor={cursor} onImport={importFile} />
          </>
        )}
      </SheetScroll>
    </MapSheetLayout>
  );
}

const styles = StyleSheet.create({
  save: { marginLeft: 'auto' },
  header: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
