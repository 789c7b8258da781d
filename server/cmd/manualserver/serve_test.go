package main

import (
	"net/http"
	"path/filepath"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoistline/server/internal/manual/manualtest"
)

func TestServeFinishesARunningDownloadAfterSIGTERM(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	// Exceeds the socket buffers, so that the handler is still running at the signal.
	pdf := manualtest.BuildPDF("guide", 32<<20)
	d.requireSuccess(t, buildPublishArgs(writeSourceFile(t, pdf))...)
	server := d.startServer(t)
	body := server.startOnlyDownload(t)

	require.NoError(t, server.Process.Signal(syscall.SIGTERM))
	server.waitForLogRecord(t, "shutting down")

	requireContent(t, pdf, body)
	assert.NoError(t, server.Wait())
}

func TestServeStartsDuringAnOutageAndRecovers(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	proxy := d.database.StartProxy(t)
	proxy.Disconnect()
	d.environment["DATABASE_URL"] = proxy.URL
	server := d.startServer(t)

	statusDuringOutage, _ := server.startRequest(t, "/healthz")
	proxy.Reconnect()
	statusAfterOutage, _ := server.startRequest(t, "/healthz")

	assert.Equal(t, http.StatusServiceUnavailable, statusDuringOutage)
	assert.Equal(t, http.StatusOK, statusAfterOutage)
}

func TestReplicasServeEachOthersIDs(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	firstReplica, secondReplica := d.startServer(t), d.startServer(t)
	pdf := manualtest.BuildPDF("guide", 5000)
	d.requireSuccess(t, buildPublishArgs(writeSourceFile(t, pdf))...)

	_, body := secondReplica.startRequest(t, buildFilePath(firstReplica.listManuals(t)[0]))

	requireContent(t, pdf, body)
}

func TestServeRefusesAMissingDirectory(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	d.environment["MANUALS_DIRECTORY"] = filepath.Join(d.directory, "missing")

	actual := d.runCommand(t, "serve")

	assert.Equal(t, 1, actual.exitCode)
	assert.Contains(t, actual.output, "open manuals directory")
}

func TestServeReportsAnAddressInUse(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	d.environment["LISTEN_ADDRESS"] = strings.TrimPrefix(d.startServer(t).origin, "http://")

	actual := d.runCommand(t, "serve")

	assert.Equal(t, 1, actual.exitCode)
	assert.Contains(t, actual.output, "bind LISTEN_ADDRESS")
}
