import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useStrings} from '../../strings/LocalizationProvider';
import {Button} from '../../ui/Button';
import {SectionHeader} from '../../ui/SectionHeader';
import {TemplatesSheet} from './TemplatesSheet';
import {useTemplates} from './useTemplates';

function TemplateButtons({templates, onApply}) {
  const strings = useStrings().prescription.templates;
  const [isManaging, setIsManaging] = useState(false);
  return (
    <>
      <SectionHeader title={strings.title} action={{label: strings.manage, onPress: () => setIsManaging(true)}} />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.buttons}>
        {templates.map(template => (
          <Button
            key={template.id}
            variant="tonal"
            icon="star-outline"
            isCompact
            label={template.name}
            aria-label={strings.apply(template.name)}
            disabled={!template.serviceItem}
            onPress={() => onApply(template)}
          />
        ))}
      </ScrollView>
      {isManaging && <TemplatesSheet templates={templates} onClose={() => setIsManaging(false)} />}
    </>
  );
}

/** Offers the templates for the form's lab. It renders nothing until there is one. */
export function TemplatePicker({onApply}) {
  const templates = useTemplates();
  return templates.length > 0 && <TemplateButtons templates={templates} onApply={onApply} />;
}

const styles = StyleSheet.create({scrollView: {flexGrow: 0}, buttons: {gap: 8}});
