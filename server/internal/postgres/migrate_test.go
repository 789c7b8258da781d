package postgres_test

import (
	"path/filepath"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoistline/server/internal/manual"
	"hoistline/server/internal/manual/manualtest"
	"hoistline/server/internal/testdatabase"
)

func TestRepeatedMigrateAppliesNothingAndKeepsTheEntries(t *testing.T) {
	t.Parallel()
	catalogue := createCatalogue(t)
	expected := publishManual(t, catalogue, manualtest.NewPublication("guide", "1"))

	appliedCount, err := catalogue.Migrate(t.Context())

	require.NoError(t, err)
	assert.Zero(t, appliedCount)
	assert.Equal(t, []manual.Manual{expected}, listManuals(t, catalogue, manualtest.DriveModel))
}

func TestConcurrentMigrationsApplyEachFileOnce(t *testing.T) {
	t.Parallel()
	database := testdatabase.New(t)
	migrationFiles, err := filepath.Glob("migrations/*.sql")
	require.NoError(t, err)
	// Leaves goose's version table in place, with every migration pending.
	_, err = openCatalogue(t, database.URL).Migrate(t.Context())
	require.NoError(t, err)
	require.NoError(t, database.Execute(t.Context(),
		"DROP TABLE manual_drive_models, manuals; DELETE FROM goose_db_version WHERE version_id > 0"))
	// Holds each run at its first write, so that the two always overlap.
	unlock := database.LockTable(t, "goose_db_version", "SHARE")

	var totalAppliedCount atomic.Int64
	var runs sync.WaitGroup
	for range 2 {
		catalogue := openCatalogue(t, database.URL)
		runs.Go(func() {
			appliedCount, err := catalogue.Migrate(t.Context())
			assert.NoError(t, err)
			totalAppliedCount.Add(int64(appliedCount))
		})
	}
	database.WaitForSessionCount(t, 2, "wait_event_type = 'Lock' OR query LIKE 'SELECT pg_try_advisory_lock%'")
	unlock()
	runs.Wait()

	assert.EqualValues(t, len(migrationFiles), totalAppliedCount.Load())
}

func TestConcurrentMigrationsOfAnEmptyDatabaseAllSucceed(t *testing.T) {
	t.Parallel()
	database := testdatabase.New(t)

	var runs sync.WaitGroup
	for range 4 {
		catalogue := openCatalogue(t, database.URL)
		runs.Go(func() {
			_, err := catalogue.Migrate(t.Context())
			assert.NoError(t, err)
			assert.NoError(t, catalogue.CheckHealth(t.Context()))
		})
	}
	runs.Wait()
}

func TestCheckHealthNamesTheMigrateCommandForAnEmptyDatabase(t *testing.T) {
	t.Parallel()
	catalogue := openCatalogue(t, testdatabase.New(t).URL)

	err := catalogue.CheckHealth(t.Context())

	require.ErrorIs(t, err, manual.ErrUnavailable)
	assert.ErrorContains(t, err, "run the migrate command")
}
