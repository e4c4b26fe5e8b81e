import type { ReactElement } from 'react';
import { BankGlance } from '../components/home/BankGlance';
import { FirstSteps } from '../components/home/FirstSteps';
import { LastScore } from '../components/home/LastScore';
import { Recommendations } from '../components/home/Recommendations';
import { ResumeCard } from '../components/home/ResumeCard';
import { ProgressGlance } from '../components/home/ProgressGlance';
import { FirstSync } from '../components/sets/FirstSync';
import { NewSetButton } from '../components/sets/NewSetButton';
import { Columns } from '../components/ui/Columns';
import { Screen } from '../components/ui/Screen';
import { useHome } from '../hooks/useHome';
import { useLayout } from '../hooks/useLayout';
import { useServices } from '../hooks/useRuntime';
import { useStudyActions } from '../hooks/useStudy';

function greetingAt(moment: number): string {
  const hour = new Date(moment).getHours();
  if (hour < 4 || hour >= 17) return 'Good evening';
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

export function HomeScreen(): ReactElement {
  const { resume, lastCompleted, recommendations } = useHome();
  const { twoColumns, wide } = useLayout();
  const { now } = useServices();
  const { sync } = useStudyActions();
  const begun = resume !== null || lastCompleted !== null;
  const lastScore = lastCompleted && <LastScore set={lastCompleted} />;
  const lead = resume ? <ResumeCard set={resume} /> : !begun && <FirstSteps />;

  return (
    <Screen
      eyebrow={greetingAt(now())}
      title={begun ? 'Keep going' : 'Let’s begin'}
      action={<NewSetButton />}
      width="wide"
      onRefresh={sync}
    >
      {!recommendations ? (
        <FirstSync />
      ) : twoColumns ? (
        <>
          <Columns
            left={
              <>
                {lead}
                {lastScore}
                {!lead && <BankGlance />}
              </>
            }
            right={<Recommendations recommendations={recommendations} />}
          />
          {wide && <ProgressGlance />}
        </>
      ) : (
        <>
          {lead}
          <Recommendations recommendations={recommendations} />
          {lastScore}
        </>
      )}
    </Screen>
  );
}
