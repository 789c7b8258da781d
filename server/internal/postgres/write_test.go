package postgres_test

import (
	"errors"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoistline/server/internal/manual"
	"hoistline/server/internal/manual/manualtest"
)

func TestRepeatedPublishKeepsTheID(t *testing.T) {
	t.Parallel()
	catalogue := createCatalogue(t)
	expected := publishManual(t, catalogue, manualtest.NewPublication("guide", "1"))

	actual := publishManual(t, catalogue, manualtest.NewPublication("guide", "1"))

	assert.Equal(t, expected, actual)
}

func TestRepeatedPublishOfAnOlderVersionDoesNotSupersedeANewerOne(t *testing.T) {
	t.Parallel()
	catalogue := createCatalogue(t)
	publishManual(t, catalogue, manualtest.NewPublication("guide", "1"))
	newer := publishManual(t, catalogue, manualtest.NewPublication("guide", "2"))

	publishManual(t, catalogue, manualtest.NewPublication("guide", "1"))

	assert.Equal(t, []manual.Manual{newer}, listManuals(t, catalogue, manualtest.DriveModel))
}

func TestRepeatedPublishAddsDriveModelsAndRemovesNone(t *testing.T) {
	t.Parallel()
	catalogue := createCatalogue(t)
	publishManual(t, catalogue, manualtest.NewPublication("guide", "1", "A"))

	publishManual(t, catalogue, manualtest.NewPublication("guide", "1", "B"))

	assert.Equal(t, []string{"A", "B"}, listDriveModels(t, catalogue))
}

func TestRepeatedPublishCorrectsTheTitleAndTheKind(t *testing.T) {
	t.Parallel()
	catalogue := createCatalogue(t)
	publication := manualtest.NewPublication("guide", "1")
	original := publishManual(t, catalogue, publication)
	publication.Title, publication.Kind = `O'Neill's "guide"; 100% ?`, manual.KindQuickStart

	publishManual(t, catalogue, publication)

	actual, err := catalogue.GetManual(t.Context(), original.ID)
	require.NoError(t, err)
	assert.Equal(t, publication.Metadata, actual.Metadata)
}

func TestPublishOfDifferentContentUnderAnExistingVersionChangesNothing(t *testing.T) {
	t.Parallel()
	catalogue := createCatalogue(t)
	original := publishManual(t, catalogue, manualtest.NewPublication("guide", "1", "A"))
	conflicting := manualtest.NewPublication("guide", "1", "B")
	conflicting.Title = "Another title"

	_, err := catalogue.Publish(t.Context(), conflicting, manualtest.ComputeContent([]byte("other")), commitNoFile)

	require.ErrorIs(t, err, manual.ErrVersionConflict)
	assert.Equal(t, []manual.Manual{original}, listManuals(t, catalogue, "A"))
	assert.Empty(t, listManuals(t, catalogue, "B"))
}

func TestPublishRollsBackIfTheFileCannotBeCommitted(t *testing.T) {
	t.Parallel()
	catalogue := createCatalogue(t)
	errDiskFull := errors.New("disk full")

	_, err := catalogue.Publish(t.Context(), manualtest.NewPublication("guide", "1"),
		manualtest.ComputeContent([]byte("content")), func() error { return errDiskFull })

	require.ErrorIs(t, err, errDiskFull)
	assert.Empty(t, listManuals(t, catalogue, manualtest.DriveModel))
}

func TestConcurrentPublishesOfOneVersionAcceptOneContent(t *testing.T) {
	t.Parallel()
	catalogue := createCatalogue(t)
	const publisherCount = 4
	var committedFileCount, conflictCount atomic.Int32

	var publishers sync.WaitGroup
	for index := range byte(publisherCount) {
		publishers.Go(func() {
			_, err := catalogue.Publish(t.Context(), manualtest.NewPublication("guide", "1"),
				manualtest.ComputeContent([]byte{index}), func() error { committedFileCount.Add(1); return nil })
			if errors.Is(err, manual.ErrVersionConflict) {
				conflictCount.Add(1)
			}
		})
	}
	publishers.Wait()

	assert.EqualValues(t, 1, committedFileCount.Load())
	assert.EqualValues(t, publisherCount-1, conflictCount.Load())
}

func TestUnpublishListsThePreviousVersionAgain(t *testing.T) {
	t.Parallel()
	catalogue := createCatalogue(t)
	previous := publishManual(t, catalogue, manualtest.NewPublication("guide", "1"))
	publishManual(t, catalogue, manualtest.NewPublication("guide", "2"))
	otherDocument := publishManual(t, catalogue, manualtest.NewPublication("reference", "2"))

	require.NoError(t, catalogue.Unpublish(t.Context(), "guide", "2"))

	assert.Equal(t, []manual.Manual{previous, otherDocument}, listManuals(t, catalogue, manualtest.DriveModel))
}

func TestUnpublishRemovesADriveModelWithItsLastManual(t *testing.T) {
	t.Parallel()
	catalogue := createCatalogue(t)
	publishManual(t, catalogue, manualtest.NewPublication("guide", "1"))

	require.NoError(t, catalogue.Unpublish(t.Context(), "guide", "1"))

	assert.Empty(t, listDriveModels(t, catalogue))
}

func TestUnpublishReportsAnUnknownVersion(t *testing.T) {
	t.Parallel()
	catalogue := createCatalogue(t)
	publishManual(t, catalogue, manualtest.NewPublication("guide", "1"))

	for _, version := range []string{"2", ""} {
		assert.ErrorIs(t, catalogue.Unpublish(t.Context(), "guide", version), manual.ErrNotFound)
	}
}

func TestPublishAfterUnpublishUsesANewID(t *testing.T) {
	t.Parallel()
	catalogue := createCatalogue(t)
	original := publishManual(t, catalogue, manualtest.NewPublication("guide", "1"))
	require.NoError(t, catalogue.Unpublish(t.Context(), "guide", "1"))

	replacement := publishManual(t, catalogue, manualtest.NewPublication("guide", "1"))

	assert.NotEqual(t, original.ID, replacement.ID)
}
