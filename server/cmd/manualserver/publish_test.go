package main

import (
	"io"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoistline/server/internal/httpapi"
	"hoistline/server/internal/manual/manualtest"
)

func TestPublishedManualIsServedByARunningServer(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	server := d.startServer(t)
	pdf := manualtest.BuildPDF("guide", 5000)

	output := d.requireSuccess(t, buildPublishArgs(writeSourceFile(t, pdf))...)

	requireContent(t, pdf, server.startOnlyDownload(t))
	actual := server.listManuals(t)[0]
	assert.Contains(t, output, actual.ID.String())
	assert.Equal(t, httpapi.Manual{
		ID: actual.ID, DocumentKey: "guide", Title: "Quick start guide", Kind: httpapi.ManualKindQuickStart,
		Version: "1.0", SizeBytes: 5000, SHA256: manualtest.ComputeContent(pdf).SHA256,
	}, actual)
}

func TestPublishAcceptsSeveralDriveModels(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)

	d.requireSuccess(t, buildPublishArgs(writeSourceFile(t, manualtest.BuildPDF("guide", 100)), "--drive-model", "HV4-4045")...)

	_, body := d.startServer(t).startRequest(t, "/drive-models")
	actual, err := io.ReadAll(body)
	require.NoError(t, err)
	assert.JSONEq(t, `{"driveModels": ["HV4-4031", "HV4-4045"]}`, string(actual))
}

func TestRepeatedPublishRestoresADamagedFileUnderTheSameID(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	pdf := manualtest.BuildPDF("guide", 5000)
	args := buildPublishArgs(writeSourceFile(t, pdf))
	firstOutput := d.requireSuccess(t, args...)
	require.NoError(t, os.Truncate(filepath.Join(d.directory, d.listFiles(t, "*.pdf")[0]), 10))

	secondOutput := d.requireSuccess(t, args...)

	assert.Equal(t, firstOutput, secondOutput)
	requireContent(t, pdf, d.startServer(t).startOnlyDownload(t))
}

func TestRefusedPublishNamesTheCauseAndChangesNothing(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	pdf := manualtest.BuildPDF("guide", 5000)
	pdfPath := writeSourceFile(t, pdf)
	d.requireSuccess(t, buildPublishArgs(pdfPath)...)
	expectedFiles := d.listFiles(t, "*")
	oversizedPath := writeSourceFile(t, pdf)
	require.NoError(t, os.Truncate(oversizedPath, 200_000_001))
	testCases := map[string][]string{
		"not a PDF":                                buildPublishArgs(writeSourceFile(t, []byte("PK\x03\x04")), "--version", "2"),
		"truncated PDF":                            buildPublishArgs(writeSourceFile(t, pdf[:3000]), "--version", "2"),
		"larger than the limit of 200 MB":          buildPublishArgs(oversizedPath, "--version", "2"),
		"no such file or directory":                buildPublishArgs(pdfPath+".missing", "--version", "2"),
		"is a directory":                           buildPublishArgs(t.TempDir(), "--version", "2"),
		"must be userManual or quickStart":         buildPublishArgs(pdfPath, "--kind", "leaflet"),
		"already published with different content": buildPublishArgs(writeSourceFile(t, manualtest.BuildPDF("other", 5000))),
	}

	for expectedMessage, args := range testCases {
		actual := d.runCommand(t, args...)

		assert.Equal(t, 1, actual.exitCode, expectedMessage)
		assert.Contains(t, actual.output, expectedMessage)
	}
	assert.Equal(t, expectedFiles, d.listFiles(t, "*"))
	requireContent(t, pdf, d.startServer(t).startOnlyDownload(t))
}

func TestPublishRemovesStaleStagingFiles(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	stalePath := filepath.Join(d.directory, ".staging-1")
	require.NoError(t, os.WriteFile(stalePath, nil, 0o600))
	require.NoError(t, os.Chtimes(stalePath, time.Time{}, time.Now().Add(-48*time.Hour)))

	d.requireSuccess(t, buildPublishArgs(writeSourceFile(t, manualtest.BuildPDF("guide", 100)))...)

	assert.NoFileExists(t, stalePath)
}

func TestUnpublishedManualIsNoLongerServed(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	d.requireSuccess(t, buildPublishArgs(writeSourceFile(t, manualtest.BuildPDF("guide", 100)))...)
	server := d.startServer(t)
	filePath := buildFilePath(server.listManuals(t)[0])

	d.requireSuccess(t, "unpublish", "--document-key", "guide", "--version", "1.0")

	status, _ := server.startRequest(t, filePath)
	assert.Equal(t, http.StatusNotFound, status)
	assert.Empty(t, server.listManuals(t))
}

func TestUnpublishKeepsAFileThatAnotherEntryShares(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	pdf := manualtest.BuildPDF("guide", 100)
	pdfPath := writeSourceFile(t, pdf)
	d.requireSuccess(t, buildPublishArgs(pdfPath)...)
	d.requireSuccess(t, buildPublishArgs(pdfPath, "--document-key", "copy")...)

	d.requireSuccess(t, "unpublish", "--document-key", "guide", "--version", "1.0")

	requireContent(t, pdf, d.startServer(t).startOnlyDownload(t))
}

func TestUnpublishOfAnUnknownVersionFails(t *testing.T) {
	t.Parallel()

	actual := createDeployment(t).runCommand(t, "unpublish", "--document-key", "guide", "--version", "9")

	assert.Equal(t, commandResult{exitCode: 1, output: "manualserver: unpublish guide version \"9\": manual not found\n"}, actual)
}
