import { act, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { addIssue } from 'dev/sampleData/builders';
import { FREE_LIMITS } from 'src/domain/limits';
import { createFakeAccountGateway } from 'test/fakes/fakeAccountGateway';
import { addPremiumUser } from 'test/support/accountContext';
import { createDraftContext } from 'test/support/draftContext';
import { pressButton } from 'test/support/renderApp';
import { renderIssueList } from 'test/support/renderIssueList';

/** Presses "Save and next" on a draft with a photo, and reaches the paywall. */
async function reachPaywall(savedIssueCount: number) {
  const context = createDraftContext();
  const { drafts, target } = context;
  range(savedIssueCount).forEach(() => addIssue(context, target.projectId));
  drafts.changeFields(target, { title: 'Loose hinge' });
  await context.pickPhotos();
  const openCamera = jest.spyOn(context.adapters.imagePicker, 'openCamera');
  const gateway = createFakeAccountGateway();
  const { readStorage } = await renderIssueList(context, {
    accountGateway: gateway,
  });
  await pressButton('Continue');
  await pressButton('Save and next');
  await screen.findByText(/free plan holds 30 issues/);

  /** Activates the account's workspace under the open editor. */
  async function upgradeAndReturn() {
    await act(async () => gateway.setAccount(addPremiumUser(gateway)));
    await pressButton('Move to my account');
    await pressButton('Close');
  }
  return { openCamera, readStorage, upgradeAndReturn };
}

it('keeps the camera closed after the last free issue', async () => {
  const { openCamera } = await reachPaywall(FREE_LIMITS.issues - 1);

  expect(openCamera).not.toHaveBeenCalled();
});

it('opens the camera after the upgrade', async () => {
  const { openCamera, upgradeAndReturn } = await reachPaywall(
    FREE_LIMITS.issues - 1,
  );

  await upgradeAndReturn();

  expect(openCamera).toHaveBeenCalledTimes(1);
});

it('saves a draft beyond the limit into the account after the upgrade', async () => {
  const { readStorage, upgradeAndReturn } = await reachPaywall(
    FREE_LIMITS.issues,
  );

  await upgradeAndReturn();

  const { photos, workspace, listSavedPhotos } = readStorage();
  expect(workspace.id).not.toBe('local');
  expect(
    await photos.getSourcePath(workspace, listSavedPhotos()[0].id),
  ).not.toBeNull();
});
