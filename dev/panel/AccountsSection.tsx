import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ListGroup, ListItem, SectionHeader, Text } from '../../src/components/ui';
import testLogins from '../test-logins.json';
import { callControlRoute } from './controlApi';

const MAIL_POLL_INTERVAL_MS = 2000;
const MAX_VISIBLE_MAIL_COUNT = 3;

interface ReceivedMail {
  to: string;
  subject: string;
  code: string | null;
}

/** The latest mail in the SMTP sink, and the seeded logins. */
export function AccountsSection(): ReactElement {
  const { data: mails = [] } = useQuery({
    queryKey: ['mail'],
    queryFn: () => callControlRoute<ReceivedMail[]>('GET', '/control/mail'),
    refetchInterval: MAIL_POLL_INTERVAL_MS,
  });
  return (
    <>
      <SectionHeader title="Mail" />
      <ListGroup>
        {mails.length === 0 && (
          <ListItem icon="mail-outline" title="No mail yet" subtitle="Sign-up codes arrive here" />
        )}
        {mails.slice(0, MAX_VISIBLE_MAIL_COUNT).map(({ to, subject, code }) => (
          <ListItem
            key={`${to} ${code}`}
            icon="mail-unread-outline"
            title={subject}
            subtitle={to}
            trailing={
              <Text variant="heading" isNumeric selectable>
                {code}
              </Text>
            }
          />
        ))}
      </ListGroup>
      <SectionHeader title="Test logins" />
      <ListGroup>
        {testLogins.map(({ email, password, role }) => (
          <ListItem
            key={email}
            icon={role === 'moderator' ? 'shield-outline' : 'person-outline'}
            title={email}
            subtitle={password}
          />
        ))}
      </ListGroup>
    </>
  );
}
