import {useState} from 'react';
import {useStrings} from '../../strings/LocalizationProvider';
import {ListRow} from '../../ui/lists/ListRow';
import {useShowToast} from '../../ui/toast/ToastProvider';
import {usePrescription} from '../form/PrescriptionContext';
import {createTemplate} from './templateActions';
import {buildTemplate} from './templateFields';
import {TemplateNameSheet} from './TemplateNameSheet';
import {MAX_TEMPLATE_COUNT} from './templateQueries';
import {useTemplates} from './useTemplates';

export function SaveTemplateRow({lineId, serviceItem}) {
  const texts = useStrings().prescription.templates;
  const showToast = useShowToast();
  const {form} = usePrescription();
  const templateCount = useTemplates().length;
  const [newTemplate, setNewTemplate] = useState(null);

  function openNameSheet() {
    if (templateCount >= MAX_TEMPLATE_COUNT) {
      showToast(texts.limitReached(MAX_TEMPLATE_COUNT));
    } else {
      const line = form.getValues('lines').find(({id}) => id === lineId);
      setNewTemplate(buildTemplate(line, serviceItem));
    }
  }

  return (
    <>
      <ListRow icon="star-outline" title={texts.create} subtitle={texts.createHint} onPress={openNameSheet} />
      {newTemplate && (
        <TemplateNameSheet
          title={texts.create}
          template={newTemplate}
          saveTemplate={createTemplate}
          onClose={() => setNewTemplate(null)}
        />
      )}
    </>
  );
}
