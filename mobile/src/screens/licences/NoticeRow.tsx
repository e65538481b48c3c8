import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { LinkRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';

interface NoticeRowProps {
  name: string;
  licence?: string;
  paragraphs: readonly string[];
}

/** A library that opens its licence notice in a sheet. */
export function NoticeRow({ name, licence, paragraphs }: NoticeRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LinkRow title={name} subtitle={licence} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={name} onClose={() => setIsOpen(false)}>
          {paragraphs.map((paragraph, index) => (
            <AppText key={index} variant="detail">
              {paragraph}
            </AppText>
          ))}
        </Sheet>
      )}
    </>
  );
}
