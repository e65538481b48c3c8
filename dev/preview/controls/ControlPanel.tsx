import type { DeviceState } from '../simulator/deviceState';
import { Select, Toggle } from './inputs';
import { OutputLog } from './OutputLog';
import type { WalkController } from './walkController';

interface ControlPanelProps {
  app: Window['forcella'];
  walkController: WalkController;
  onChange: () => void;
  onImportSample: () => void;
  onRelaunch: () => void;
}

export function ControlPanel({
  app,
  walkController,
  onChange,
  onImportSample,
  onRelaunch,
}: ControlPanelProps) {
  const device = app.simulator.getDeviceState();
  const walk = walkController.getSettings();

  function updateDevice(changes: Partial<DeviceState>): void {
    app.simulator.updateDevice(changes);
    onChange();
  }

  function updateWalk(changes: Partial<typeof walk>): void {
    walkController.updateSettings(changes);
    onChange();
  }

  return (
    <>
      <div className={device.isScreenOn ? undefined : 'screen-off'}>
        <h1>Forcella preview</h1>
        <p>Import the sample track or open a tour, then tap Navigate.</p>
        <section>
          <h2>On the trail</h2>
          <button onClick={onImportSample}>Import the sample track</button>
          <div className="buttons">
            <Toggle
              label="Walk"
              value={walk.isWalking}
              onChange={(isWalking) => updateWalk({ isWalking })}
            />
            <Toggle
              label="Miss the next fork"
              value={walk.isMissingFork}
              onChange={(isMissingFork) => updateWalk({ isMissingFork })}
            />
            <Toggle
              label="Leave the paths"
              value={walk.isLeavingPaths}
              onChange={(isLeavingPaths) => updateWalk({ isLeavingPaths })}
            />
            <Toggle
              label="Turn back"
              value={walk.isTurnedBack}
              onChange={(isTurnedBack) => updateWalk({ isTurnedBack })}
            />
          </div>
          <p>
            Switch a mistake off again, and the walker follows the app’s way back. For a closed path
            or a hut, tap Change of plan.
          </p>
          <Select
            label="Speed"
            options={[1, 5, 20, 60].map((factor) => [factor, `${factor}×`])}
            value={walk.timeFactor}
            onChange={(timeFactor) => updateWalk({ timeFactor })}
          />
        </section>
        <section>
          <h2>Phone</h2>
          <div className="buttons">
            <Toggle
              label="No GPS signal"
              value={!device.hasSignal}
              onChange={(isLost) => updateDevice({ hasSignal: !isLost })}
            />
            <Toggle
              label="Offline"
              value={!device.isOnline}
              onChange={(isOffline) => updateDevice({ isOnline: !isOffline })}
            />
            <Toggle
              label="Screen off"
              value={!device.isScreenOn}
              onChange={(isOff) => updateDevice({ isScreenOn: !isOff })}
            />
            <Toggle
              label="Storage full"
              value={device.isDiskFull}
              onChange={(isDiskFull) => updateDevice({ isDiskFull })}
            />
            <button onClick={onRelaunch}>Kill and relaunch</button>
          </div>
          <Select
            label="Location"
            options={[
              ['granted', 'Allowed'],
              ['approximate', 'Approximate only'],
              ['denied', 'Denied'],
              ['switchedOff', 'Switched off'],
            ]}
            value={device.locationAccess}
            onChange={(locationAccess) => updateDevice({ locationAccess })}
          />
        </section>
        <section>
          <h2>Test store</h2>
          <Toggle
            label="The account owns Pro"
            value={device.isPro}
            onChange={(isPro) => updateDevice({ isPro })}
          />
          <Select
            label="A purchase"
            options={[
              ['purchased', 'Succeeds'],
              ['pending', 'Stays pending'],
              ['cancelled', 'Is cancelled'],
              ['failed', 'Fails'],
            ]}
            value={device.purchaseOutcome}
            onChange={(purchaseOutcome) => updateDevice({ purchaseOutcome })}
          />
        </section>
      </div>
      <OutputLog services={app.services} />
    </>
  );
}
