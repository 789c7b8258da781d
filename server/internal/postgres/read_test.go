package postgres_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoistline/server/internal/manual"
	"hoistline/server/internal/manual/manualtest"
)

func TestListManualsReturnsTheLastPublishedVersionRegardlessOfItsLabel(t *testing.T) {
	t.Parallel()
	catalogue := createCatalogue(t)
	publishManual(t, catalogue, manualtest.NewPublication("guide", "1"))
	publishManual(t, catalogue, manualtest.NewPublication("guide", "3"))
	expected := publishManual(t, catalogue, manualtest.NewPublication("guide", "2"))

	assert.Equal(t, []manual.Manual{expected}, listManuals(t, catalogue, manualtest.DriveModel))
}

func TestListManualsSelectsTheVersionPerDriveModel(t *testing.T) {
	t.Parallel()
	catalogue := createCatalogue(t)
	forBothModels := publishManual(t, catalogue, manualtest.NewPublication("guide", "1", "A", "B"))
	forModelB := publishManual(t, catalogue, manualtest.NewPublication("guide", "2", "B"))

	assert.Equal(t, []manual.Manual{forBothModels}, listManuals(t, catalogue, "A"))
	assert.Equal(t, []manual.Manual{forModelB}, listManuals(t, catalogue, "B"))
}

func TestListManualsOrdersByTitle(t *testing.T) {
	t.Parallel()
	catalogue := createCatalogue(t)
	wiring, brakes := manualtest.NewPublication("a", "1"), manualtest.NewPublication("b", "1")
	wiring.Title, brakes.Title = "Wiring", "Brakes"
	second, first := publishManual(t, catalogue, wiring), publishManual(t, catalogue, brakes)

	assert.Equal(t, []manual.Manual{first, second}, listManuals(t, catalogue, manualtest.DriveModel))
}

func TestListManualsMatchesTheDriveModelLiterally(t *testing.T) {
	t.Parallel()
	catalogue := createCatalogue(t)
	publishManual(t, catalogue, manualtest.NewPublication("guide", "1", "HV4-4031"))

	for _, driveModel := range []string{"HV4", "hv4-4031", "%", "HV4_4031", "' OR '1'='1", "?"} {
		assert.Empty(t, listManuals(t, catalogue, driveModel), driveModel)
	}
}

func TestGetManualReturnsASupersededVersion(t *testing.T) {
	t.Parallel()
	catalogue := createCatalogue(t)
	expected := publishManual(t, catalogue, manualtest.NewPublication("guide", "1"))
	publishManual(t, catalogue, manualtest.NewPublication("guide", "2"))

	actual, err := catalogue.GetManual(t.Context(), expected.ID)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestGetManualDoesNotTreatTheNilIDAsNoCondition(t *testing.T) {
	t.Parallel()
	catalogue := createCatalogue(t)
	publishManual(t, catalogue, manualtest.NewPublication("guide", "1"))

	_, err := catalogue.GetManual(t.Context(), uuid.Nil)

	assert.ErrorIs(t, err, manual.ErrNotFound)
}

func TestListDriveModelsReturnsEachModelOnceInOrder(t *testing.T) {
	t.Parallel()
	catalogue := createCatalogue(t)
	publishManual(t, catalogue, manualtest.NewPublication("guide", "1", "C", "B", "C"))
	publishManual(t, catalogue, manualtest.NewPublication("reference", "1", "B", "A"))

	assert.Equal(t, []string{"A", "B", "C"}, listDriveModels(t, catalogue))
}
