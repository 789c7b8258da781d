package postgres_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"hoistline/server/internal/manual"
	"hoistline/server/internal/manual/manualtest"
	"hoistline/server/internal/postgres"
	"hoistline/server/internal/testdatabase"
)

func openCatalogue(t *testing.T, databaseURL string) *postgres.Catalogue {
	t.Helper()
	catalogue, err := postgres.Open(databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, catalogue.Close()) })
	return catalogue
}

func createCatalogue(t *testing.T) *postgres.Catalogue {
	t.Helper()
	catalogue := openCatalogue(t, testdatabase.New(t).URL)
	_, err := catalogue.Migrate(t.Context())
	require.NoError(t, err)
	return catalogue
}

func commitNoFile() error { return nil }

// publishManual derives the content from the document key and the version.
func publishManual(t *testing.T, catalogue *postgres.Catalogue, publication manual.Publication) manual.Manual {
	t.Helper()
	content := manualtest.ComputeContent([]byte(publication.DocumentKey + publication.Version))
	published, err := catalogue.Publish(t.Context(), publication, content, commitNoFile)
	require.NoError(t, err)
	return published
}

func listManuals(t *testing.T, catalogue *postgres.Catalogue, driveModel string) []manual.Manual {
	t.Helper()
	manuals, err := catalogue.ListManuals(t.Context(), driveModel)
	require.NoError(t, err)
	return manuals
}

func listDriveModels(t *testing.T, catalogue *postgres.Catalogue) []string {
	t.Helper()
	driveModels, err := catalogue.ListDriveModels(t.Context())
	require.NoError(t, err)
	return driveModels
}
