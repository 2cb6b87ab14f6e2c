import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Dialog,
  type IconName,
  IconTile,
  layout,
  ListGroup,
  ListItem,
  Text,
} from '../../components/ui';
import { SPACING } from '../../theme';

const STORED_DATA_TOPICS = [
  ['guest', 'phone-portrait-outline'],
  ['account', 'person-outline'],
  ['favourites', 'star-outline'],
  ['rides', 'location-outline'],
  ['reports', 'chatbubble-outline'],
] as const;

const CREDIT_TOPICS = [
  ['timetable', 'time-outline'],
  ['liveData', 'pulse-outline'],
  ['map', 'map-outline'],
] as const;

type TopicName = (typeof STORED_DATA_TOPICS | typeof CREDIT_TOPICS)[number][0];

interface AboutItemProps {
  icon: IconName;
  title: string;
  topics: readonly (readonly [TopicName, IconName])[];
}

function AboutItem({ icon, title, topics }: AboutItemProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);
  return (
    <>
      <ListItem icon={icon} title={title} hasChevron onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog title={title} onClose={closeDialog}>
          {topics.map(([name, topicIcon]) => (
            <View key={name} accessible style={styles.topic}>
              <IconTile icon={topicIcon} />
              <View style={layout.fill}>
                <Text weight="medium">{t(`profile.topics.${name}.title`)}</Text>
                <Text variant="label" color="secondaryText">
                  {t(`profile.topics.${name}.text`)}
                </Text>
              </View>
            </View>
          ))}
          <Button variant="secondary" label={t('common.done')} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}

/** What is stored about a user, and where the data comes from. */
export function AboutGroup(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <AboutItem
        icon="shield-checkmark-outline"
        title={t('profile.storedData')}
        topics={STORED_DATA_TOPICS}
      />
      <AboutItem icon="layers-outline" title={t('profile.credits')} topics={CREDIT_TOPICS} />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: SPACING.md, marginBottom: SPACING.xs },
});
