import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { followConvoy } from '../convoy/followConvoy';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { PreDrive } from './PreDrive';
import { DriveView } from './screen/DriveView';
import { SessionContext } from './session/context';
import { DriveSession } from './session/DriveSession';
import { DriveSummary } from './summary/DriveSummary';
import { type DriveRequest, useDriveRequest } from './useStartDrive';

function Drive({ request }: { request: DriveRequest }): ReactNode {
  const { t } = useTranslation();
  const [session] = useState(() => new DriveSession(request));
  const [isAskingToEnd, setAskingToEnd] = useState(false);
  const isOver = useStore(session.store, (state) => state.isOver);
  const askToEnd = useCallback(() => (session.preview ? session.end() : setAskingToEnd(true)), [session]);

  useEffect(() => {
    session.start();
    return () => session.stop();
  }, [session]);
  useEffect(() => {
    const { groupDriveId } = session.plan;
    if (groupDriveId && !session.preview && !isOver) return followConvoy(session, groupDriveId);
  }, [session, isOver]);
  usePreventRemove(!isOver && !session.preview, askToEnd);

  return (
    <SessionContext value={session}>
      {isOver ? <DriveSummary /> : <DriveView onEnd={askToEnd} />}
      {isAskingToEnd && !isOver && (
        <ConfirmDialog
          large
          title={t('drive.endQuestion')}
          text={t('drive.endText')}
          action={t('drive.end')}
          onConfirm={() => session.end()}
          onCancel={() => setAskingToEnd(false)}
        />
      )}
    </SessionContext>
  );
}

/** A drive for today, whatever day it was planned for. */
function asOfNow(request: DriveRequest | undefined): DriveRequest | undefined {
  if (request?.mode !== 'drive') return request;
  const { departAt, ...options } = request.plan.options;
  return { ...request, plan: { ...request.plan, options } };
}

export function NavigationScreen(): ReactNode {
  const navigation = useNavigation();
  const [request] = useState(() => asOfNow(useDriveRequest.getState().request));
  const [ready, setReady] = useState(request?.mode === 'preview' ? request : undefined);

  useEffect(() => {
    useDriveRequest.setState({ request: undefined });
    if (request) return;
    // After a reload or a crash there is no plan. The offer to resume takes it from there.
    navigation.dispatch(StackActions.popTo('Tabs'));
    useDriveRequest.setState(({ timesLost }) => ({ timesLost: timesLost + 1 }));
  }, [request, navigation]);

  if (ready) return <Drive request={ready} />;
  return request && <PreDrive request={request} onReady={setReady} />;
}
