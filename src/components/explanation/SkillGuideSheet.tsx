import { SKILL_NAMES, type SkillKey } from '@stemlark/domain/blueprint';
import { SKILL_GUIDES } from '@stemlark/domain/skillGuides';
import type { ReactElement } from 'react';
import { NO_ASSETS } from '../rich-text/context';
import { RichText } from '../rich-text/RichText';
import { Card } from '../ui/Card';
import { Sheet } from '../ui/Sheet';

interface Props {
  skill: SkillKey;
  onClose: () => void;
}

export function SkillGuideSheet({ skill, onClose }: Props): ReactElement {
  const { asks, cues, steps, trap } = SKILL_GUIDES[skill];
  return (
    <Sheet textOnly visible title={SKILL_NAMES[skill]} onClose={onClose}>
      <Card label="What it asks" tone="brand">
        <RichText text={asks} assets={NO_ASSETS} />
      </Card>
      <Card label="How to spot it">
        <RichText text={cues.map((cue) => `- *${cue}*`).join('\n')} assets={NO_ASSETS} />
      </Card>
      <Card label="What to do">
        <RichText
          text={steps.map((step, index) => `${index + 1}. ${step}`).join('\n')}
          assets={NO_ASSETS}
        />
      </Card>
      <Card label="The usual trap" tone="warn">
        <RichText text={trap} assets={NO_ASSETS} />
      </Card>
    </Sheet>
  );
}
