import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ApplicableDifference, ApplyPlan, InapplicableDifference } from '@/domain/settings/comparison';
import type { SettingParam } from '@/domain/settings/settingParam';
import { findSetting } from '@/domain/settings/settingRecord';
import { CardGroup } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { formatCount } from '@/ui/formatNumber';
import { SectionTitle } from '@/ui/SectionTitle';
import { SwitchRow } from '@/ui/SwitchRow';

import { ChangeRow } from '../ChangeRow';
import { formatRange, formatValue } from '../formatSetting';

interface ApplyPlanViewProps {
  plan: ApplyPlan;
  params: readonly SettingParam[];
  includesPerDevice: boolean;
  onIncludePerDevice: (includesPerDevice: boolean) => void;
}

function describeObstacle({ obstacle }: InapplicableDifference, param: SettingParam | undefined): string {
  if (param === undefined) return 'This device does not have this setting';
  if (obstacle === 'missing_in_file') return 'The file does not have this setting';
  return obstacle === 'read_only' ? 'This app cannot change this setting' : `This device allows ${formatRange(param)}`;
}

function describeEditState(
  param: SettingParam | undefined,
  fileValue: number,
  isIncluded: boolean,
): string | undefined {
  if (param === undefined) return undefined;
  if (param.pendingValue === null) return param.notAppliedValue === fileValue ? 'Not applied by the device' : undefined;
  if (param.pendingValue === fileValue) return 'Pending';
  const pendingText = formatValue(param, param.pendingValue);
  return isIncluded ? `Replaces your pending ${pendingText}` : `Your pending ${pendingText} stays`;
}

/** The differences between the device and a file, by what applying the file does with them. */
export function ApplyPlanView({
  plan,
  params,
  includesPerDevice,
  onIncludePerDevice,
}: ApplyPlanViewProps): ReactElement {
  const { shared, perDevice, inapplicable } = plan;

  function renderDifference(difference: ApplicableDifference, isIncluded: boolean): ReactElement {
    const { code, baseValue, otherValue } = difference;
    return (
      <ChangeRow
        key={code}
        setting={difference}
        oldValue={baseValue}
        newValue={otherValue}
        newValueColor={isIncluded ? 'accent' : 'textSecondary'}
        note={describeEditState(findSetting(params, code), otherValue, isIncluded)}
      />
    );
  }

  if (shared.length + perDevice.length + inapplicable.length === 0) {
    return (
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title="No differences"
        message="The values last read match the file."
      />
    );
  }
  return (
    <>
      {inapplicable.length > 0 && (
        <View>
          <SectionTitle title={`${inapplicable.length} cannot be applied`} />
          <CardGroup>
            {inapplicable.map((difference) => (
              <ChangeRow
                key={difference.code}
                setting={difference}
                oldValue={difference.baseValue}
                newValue={difference.otherValue}
                newValueColor="warning"
                note={describeObstacle(difference, findSetting(params, difference.code))}
              />
            ))}
          </CardGroup>
        </View>
      )}
      {shared.length > 0 && (
        <View>
          <SectionTitle title={formatCount(shared.length, 'difference')} />
          <CardGroup>{shared.map((difference) => renderDifference(difference, true))}</CardGroup>
        </View>
      )}
      {perDevice.length > 0 && (
        <View>
          <SectionTitle title="Specific to each device" />
          <CardGroup>
            <SwitchRow
              title="Include Communication"
              subtitle="Two devices on one line must not share an address"
              value={includesPerDevice}
              onChange={onIncludePerDevice}
            />
            {perDevice.map((difference) => renderDifference(difference, includesPerDevice))}
          </CardGroup>
        </View>
      )}
    </>
  );
}
