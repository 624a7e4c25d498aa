import {REPORT_SECTIONS} from '../../functions/domain/reports';
import {useAccount} from '../account/AccountProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {Divider} from '../ui/Divider';
import {Column} from '../ui/Layout';
import {SwitchRow} from '../ui/lists/SwitchRow';
import {Notice} from '../ui/Notice';
import {Sheet} from '../ui/Sheet';
import {useAction} from '../ui/useAction';
import {updateReportConfig} from './reportActions';

export function ReportSettingsSheet({reportConfig: {labId, sections, employeeVisible}, onClose}) {
  const strings = useStrings();
  const {isReadOnly} = useAccount();
  const updateAction = useAction(updateReportConfig);
  const isLocked = isReadOnly || updateAction.isPending;

  function setSectionVisible(changedSection, isVisible) {
    const isIncluded = section => (section === changedSection ? isVisible : sections.includes(section));
    updateAction.run({labId, sections: REPORT_SECTIONS.filter(isIncluded)});
  }

  return (
    <Sheet title={strings.reports.visibleToEmployees} onClose={onClose}>
      {isReadOnly && <Notice tone="warning" icon="lock-outline" message={strings.errors['subscription-inactive']} />}
      <Column>
        <SwitchRow
          title={strings.reports.showPage}
          subtitle={strings.reports.showPageHint}
          value={employeeVisible}
          disabled={isLocked}
          onChange={isVisible => updateAction.run({labId, employeeVisible: isVisible})}
        />
        <Divider />
        {REPORT_SECTIONS.map(section => (
          <SwitchRow
            key={section}
            title={strings.reports.sections[section]}
            value={sections.includes(section)}
            disabled={isLocked || !employeeVisible}
            onChange={isVisible => setSectionVisible(section, isVisible)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
