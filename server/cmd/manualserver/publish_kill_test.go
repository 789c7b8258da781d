package main

import (
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoistline/server/internal/manual/manualtest"
	"hoistline/server/internal/testdatabase"
)

// Makes the COMMIT of a publish wait for a lock on commit_barrier.
const createCommitBarrier = `
	CREATE TABLE commit_barrier ();
	CREATE FUNCTION wait_for_commit_barrier() RETURNS trigger LANGUAGE plpgsql
		AS 'BEGIN LOCK TABLE commit_barrier; RETURN NULL; END';
	CREATE CONSTRAINT TRIGGER commit_barrier AFTER INSERT ON manuals INITIALLY DEFERRED
		FOR EACH ROW EXECUTE FUNCTION wait_for_commit_barrier()`

func killProcess(t *testing.T, command *exec.Cmd) {
	t.Helper()
	require.NoError(t, command.Process.Kill())
	require.EqualError(t, command.Wait(), "signal: killed")
}

// killPublishAtTable kills a publish while it waits for a lock on table, and
// returns when PostgreSQL has ended its session.
func killPublishAtTable(t *testing.T, d *deployment, table string, args []string) {
	t.Helper()
	unlock := d.database.LockTable(t, table, "EXCLUSIVE")
	command := d.buildCommand(t, args...)
	startProcess(t, command)
	d.database.WaitForSessionCount(t, 1, testdatabase.WaitingForLock)
	killProcess(t, command)
	unlock()
	d.database.WaitForSessionCount(t, 0, "true")
}

func TestPublishKilledDuringTheCopyLeavesNoEntryAndNoPartialPDF(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	command := d.buildCommand(t, buildPublishArgs("/dev/stdin")...)
	stdin, err := command.StdinPipe()
	require.NoError(t, err)
	startProcess(t, command)
	// The write exceeds the pipe's buffer, so it returns only once the copy runs.
	_, err = stdin.Write(manualtest.BuildPDF("guide", 4<<20)[:2<<20])
	require.NoError(t, err)

	killProcess(t, command)

	require.Len(t, d.listFiles(t, ".staging-*"), 1)
	assert.Empty(t, d.listFiles(t, "*.pdf"))
	assert.Empty(t, d.startServer(t).listManuals(t))
}

func TestPublishKilledInItsTransactionLeavesNoEntryAndCanBeRepeated(t *testing.T) {
	t.Parallel()
	for _, table := range []string{"manuals", "manual_drive_models"} {
		t.Run("at the insert into "+table, func(t *testing.T) {
			t.Parallel()
			d := createDeployment(t)
			pdf := manualtest.BuildPDF("guide", 5000)
			args := buildPublishArgs(writeSourceFile(t, pdf))

			killPublishAtTable(t, d, table, args)

			server := d.startServer(t)
			assert.Empty(t, server.listManuals(t))
			d.requireSuccess(t, args...)
			requireContent(t, pdf, server.startOnlyDownload(t))
		})
	}
}

func TestPublishKilledDuringItsCommitLeavesAnEntryWithItsFile(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	require.NoError(t, d.database.Execute(t.Context(), createCommitBarrier))
	pdf := manualtest.BuildPDF("guide", 5000)

	// PostgreSQL completes a COMMIT that it has received, without its client.
	killPublishAtTable(t, d, "commit_barrier", buildPublishArgs(writeSourceFile(t, pdf)))

	requireContent(t, pdf, d.startServer(t).startOnlyDownload(t))
}
