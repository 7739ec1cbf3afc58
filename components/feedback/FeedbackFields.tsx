import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FEEDBACK_CATEGORY_LABELS, MAX_FEEDBACK_LENGTH } from '@/constants/feedback';
import type { FeedbackForm } from '@/hooks/feedback/useFeedbackForm';
import { useTheme } from '@/hooks/useTheme';
import { FEEDBACK_CATEGORIES, type FeedbackCategory } from '@/types/feedback';

import { AppText } from '../ui/AppText';
import { ListGroup } from '../ui/ListGroup';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SwitchRow } from '../ui/SwitchRow';
import { TextField } from '../ui/TextField';
import { ScreenshotRow } from './ScreenshotRow';

const CATEGORY_SEGMENTS = FEEDBACK_CATEGORIES.map((value) => ({
  value,
  label: FEEDBACK_CATEGORY_LABELS[value],
}));

const PLACEHOLDERS: Record<FeedbackCategory, string> = {
  feature: 'What would make Pinward better for you?',
  support: 'What can we help with?',
  bug: 'What happened, and what did you expect?',
};

export function FeedbackFields({ form }: { form: FeedbackForm }): ReactElement {
  const { draft, errors, diagnostics, updateDraft } = form;
  const { tw } = useTheme();
  return (
    <>
      <SegmentedControl
        label="Category"
        segments={CATEGORY_SEGMENTS}
        value={draft.category}
        onChange={(category) => updateDraft({ category })}
      />
      <TextField
        multiline
        label="Message"
        placeholder={PLACEHOLDERS[draft.category]}
        maxLength={MAX_FEEDBACK_LENGTH}
        value={draft.text}
        error={errors?.text}
        onChangeText={(text) => updateDraft({ text })}
        style={tw`max-h-48 min-h-32`}
      />
      <TextField
        isOptional
        label="Email for a reply"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        value={draft.replyTo}
        error={errors?.replyTo}
        onChangeText={(replyTo) => updateDraft({ replyTo })}
      />
      <ListGroup>
        <ScreenshotRow
          fileName={draft.screenshotFileName}
          onChange={(screenshotFileName) => updateDraft({ screenshotFileName })}
        />
        <SwitchRow
          icon="stethoscope"
          iconColor="pinTypeOther"
          label="Include diagnostics"
          description="No location or pin text"
          isOn={draft.includeDiagnostics}
          onChange={(includeDiagnostics) => updateDraft({ includeDiagnostics })}
        />
        {draft.includeDiagnostics ? (
          <View style={tw`mx-3 mb-3 rounded-control bg-surfaceInset p-3`}>
            <AppText variant="secondary">{diagnostics}</AppText>
          </View>
        ) : null}
      </ListGroup>
    </>
  );
}
