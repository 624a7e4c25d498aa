import {StyleSheet} from 'react-native';
import {Column, Row} from '../../ui/Layout';
import {Screen} from '../../ui/screen/Screen';
import {ScrollContent} from '../../ui/screen/ScrollContent';
import {ChartAndNotes} from './ChartAndNotes';
import {MainSections} from './MainSections';
import {TwoColumnHeader} from './TwoColumnHeader';

export function TwoColumnLayout({labCase, queries, actions, onPrint}) {
  return (
    <Screen header={<TwoColumnHeader labCase={labCase} actions={actions} onPrint={onPrint} />}>
      <ScrollContent>
        <Row gap={12} style={styles.columns}>
          <Column gap={12} style={styles.mainColumn}>
            <MainSections labCase={labCase} queries={queries} />
          </Column>
          <Column gap={12} isFlexible>
            <ChartAndNotes labCase={labCase} />
          </Column>
        </Row>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({columns: {alignItems: 'flex-start'}, mainColumn: {width: '55%'}});
