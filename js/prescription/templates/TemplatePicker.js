import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useStrings} from '../../strings/LocalizationProvider';
import {SCREEN_MARGIN} from '../../theme/metrics';
import {useIsWideLayout} from '../../theme/useIsWideLayout';
import {Button} from '../../ui/Button';
import {Row} from '../../ui/Layout';
import {SectionHeader} from '../../ui/SectionHeader';
import {TemplatesSheet} from './TemplatesSheet';
import {useTemplates} from './useTemplates';

/** Scrolls sideways on a phone, to leave the height to the shades. A mouse cannot, so the wide layout wraps. */
function ButtonList({children}) {
  return useIsWideLayout() ? (
    <Row isWrapping>{children}</Row>
  ) : (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.buttons}>
      {children}
    </ScrollView>
  );
}

function TemplateButtons({templates, onApply, onManage}) {
  const texts = useStrings().prescription.templates;
  return (
    <>
      <SectionHeader title={texts.title} action={{label: texts.manage, onPress: onManage}} />
      <ButtonList>
        {templates.map(template => (
          <Button
            key={template.id}
            variant="tonal"
            icon="star-outline"
            isCompact
            label={template.name}
            aria-label={texts.apply(template.name)}
            disabled={!template.serviceItem}
            onPress={() => onApply(template)}
            style={styles.button}
          />
        ))}
      </ButtonList>
    </>
  );
}

/** Offers the templates for the form's lab. It renders nothing until there is one. */
export function TemplatePicker({onApply}) {
  const templates = useTemplates();
  const [isManaging, setIsManaging] = useState(false);
  return (
    <>
      {templates.length > 0 && (
        <TemplateButtons templates={templates} onApply={onApply} onManage={() => setIsManaging(true)} />
      )}
      {/* The sheet outlives the last template: unmounting it under its open confirmation would leave it presented on iOS. */}
      {isManaging && <TemplatesSheet templates={templates} onClose={() => setIsManaging(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0, marginHorizontal: -SCREEN_MARGIN},
  buttons: {alignItems: 'center', gap: 8, paddingHorizontal: SCREEN_MARGIN},
  button: {maxWidth: 288},
});
