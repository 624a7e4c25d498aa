import {useState} from 'react';
import {useAccount} from '../../account/AccountProvider';
import {useStrings} from '../../strings/LocalizationProvider';
import {ConfirmSheet} from '../../ui/ConfirmSheet';
import {IconButton} from '../../ui/IconButton';
import {Column, Row} from '../../ui/Layout';
import {ListRow} from '../../ui/lists/ListRow';
import {Sheet} from '../../ui/Sheet';
import {Text} from '../../ui/Text';
import {useAction} from '../../ui/useAction';
import {deleteTemplate, renameTemplate} from './templateActions';
import {TemplateNameSheet} from './TemplateNameSheet';

function TemplateRow({template, onRename, onDelete}) {
  const texts = useStrings().prescription.templates;
  const {name, serviceItem} = template;
  return (
    <ListRow
      title={name}
      subtitle={serviceItem?.name ?? texts.itemUnavailable}
      trailing={
        <Row gap={0}>
          <IconButton icon="pencil-outline" size={22} color="primary" label={texts.rename(name)} onPress={onRename} />
          <IconButton icon="trash-can-outline" size={22} color="error" label={texts.delete(name)} onPress={onDelete} />
        </Row>
      }
    />
  );
}

/** Lists templates, to rename and delete them. */
export function TemplatesSheet({templates, onClose}) {
  const strings = useStrings();
  const {userId} = useAccount();
  const [renamedTemplate, setRenamedTemplate] = useState(null);
  const [deletedTemplate, setDeletedTemplate] = useState(null);
  const deleteAction = useAction(deleteTemplate, {onSuccess: () => setDeletedTemplate(null)});
  const {title, empty, renameTitle, deleteTitle, deleteMessage} = strings.prescription.templates;

  return (
    <Sheet title={title} onClose={onClose}>
      <Column>
        {templates.length === 0 && <Text color="onSurfaceVariant">{empty}</Text>}
        {templates.map(template => (
          <TemplateRow
            key={template.id}
            template={template}
            onRename={() => setRenamedTemplate(template)}
            onDelete={() => setDeletedTemplate(template)}
          />
        ))}
      </Column>
      {renamedTemplate && (
        <TemplateNameSheet
          title={renameTitle}
          template={renamedTemplate}
          saveTemplate={renameTemplate}
          onClose={() => setRenamedTemplate(null)}
        />
      )}
      {deletedTemplate && (
        <ConfirmSheet
          title={deleteTitle(deletedTemplate.name)}
          message={deleteMessage}
          confirmLabel={strings.common.delete}
          isBusy={deleteAction.isPending}
          onConfirm={() => deleteAction.run({userId, id: deletedTemplate.id})}
          onClose={() => setDeletedTemplate(null)}
        />
      )}
    </Sheet>
  );
}
