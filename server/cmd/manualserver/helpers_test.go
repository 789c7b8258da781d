package main

import (
	"bufio"
	"encoding/json"
	"io"
	"io/fs"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"hoistline/server/internal/httpapi"
	"hoistline/server/internal/manual/manualtest"
	"hoistline/server/internal/testdatabase"
)

// With this variable set, the test binary runs main. The commands then run as
// real processes that have the race detector.
const runMainVariable = "MANUALSERVER_TEST_RUN_MAIN"

func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	m.Run()
}

// deployment is a database and a directory, with the environment that names them.
type deployment struct {
	database    *testdatabase.Database
	directory   string
	environment map[string]string
}

type commandResult struct {
	exitCode int
	output   string
}

type serverProcess struct {
	*exec.Cmd
	origin string
	logs   *bufio.Scanner
}

func createDeployment(t *testing.T) *deployment {
	t.Helper()
	d := &deployment{database: testdatabase.New(t), directory: t.TempDir()}
	d.environment = map[string]string{
		"DATABASE_URL":      d.database.URL,
		"MANUALS_DIRECTORY": d.directory,
		"LISTEN_ADDRESS":    "127.0.0.1:0",
	}
	d.requireSuccess(t, "migrate")
	return d
}

func (d *deployment) buildCommand(t *testing.T, args ...string) *exec.Cmd {
	t.Helper()
	executable, err := os.Executable()
	require.NoError(t, err)
	command := exec.CommandContext(t.Context(), executable, args...)
	// The race detector otherwise delays each exit by a second.
	command.Env = append(os.Environ(), runMainVariable+"=1", "GORACE=atexit_sleep_ms=0", "DATABASE_URL=", "MANUALS_DIRECTORY=")
	for name, value := range d.environment {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

func (d *deployment) runCommand(t *testing.T, args ...string) commandResult {
	t.Helper()
	command := d.buildCommand(t, args...)
	output, err := command.CombinedOutput()
	require.NotNil(t, command.ProcessState, "start the command: %v", err)
	return commandResult{exitCode: command.ProcessState.ExitCode(), output: string(output)}
}

func (d *deployment) requireSuccess(t *testing.T, args ...string) (output string) {
	t.Helper()
	result := d.runCommand(t, args...)
	require.Zero(t, result.exitCode, result.output)
	return result.output
}

func (d *deployment) listFiles(t *testing.T, pattern string) []string {
	t.Helper()
	names, err := fs.Glob(os.DirFS(d.directory), pattern)
	require.NoError(t, err)
	return names
}

func (d *deployment) startServer(t *testing.T) *serverProcess {
	t.Helper()
	command := d.buildCommand(t, "serve")
	command.Stderr = t.Output()
	stdout, err := command.StdoutPipe()
	require.NoError(t, err)
	startProcess(t, command)

	server := &serverProcess{Cmd: command, logs: bufio.NewScanner(stdout)}
	server.origin = "http://" + server.waitForLogRecord(t, "listening").Address
	return server
}

func startProcess(t *testing.T, command *exec.Cmd) {
	t.Helper()
	require.NoError(t, command.Start())
	// The end of the test cancels the command's context, which kills the process.
	t.Cleanup(func() { _ = command.Wait() })
}

type logRecord struct {
	Message string `json:"msg"`
	Address string `json:"address"`
}

func (s *serverProcess) waitForLogRecord(t *testing.T, message string) logRecord {
	t.Helper()
	var record logRecord
	for record.Message != message {
		require.True(t, s.logs.Scan(), "the server exited before it logged %q", message)
		require.NoError(t, json.Unmarshal(s.logs.Bytes(), &record))
	}
	return record
}

// startRequest returns when the response's header has arrived.
func (s *serverProcess) startRequest(t *testing.T, path string) (status int, body io.Reader) {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, s.origin+path, nil)
	require.NoError(t, err)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	t.Cleanup(func() { _ = response.Body.Close() })
	return response.StatusCode, response.Body
}

func (s *serverProcess) listManuals(t *testing.T) []httpapi.Manual {
	t.Helper()
	status, body := s.startRequest(t, "/manuals?driveModel="+manualtest.DriveModel)
	require.Equal(t, http.StatusOK, status)
	var list httpapi.ManualList
	require.NoError(t, json.NewDecoder(body).Decode(&list))
	return list.Manuals
}

// startOnlyDownload requires a catalogue of one manual, and requests its file.
func (s *serverProcess) startOnlyDownload(t *testing.T) io.Reader {
	t.Helper()
	manuals := s.listManuals(t)
	require.Len(t, manuals, 1)
	status, body := s.startRequest(t, buildFilePath(manuals[0]))
	require.Equal(t, http.StatusOK, status)
	return body
}

func requireContent(t *testing.T, expected []byte, body io.Reader) {
	t.Helper()
	actual, err := io.ReadAll(body)
	require.NoError(t, err)
	require.Equal(t, manualtest.ComputeContent(expected), manualtest.ComputeContent(actual))
}

func buildFilePath(entry httpapi.Manual) string {
	return "/manuals/" + entry.ID.String() + "/file"
}

func writeSourceFile(t *testing.T, data []byte) (path string) {
	t.Helper()
	path = filepath.Join(t.TempDir(), "quick start.pdf")
	require.NoError(t, os.WriteFile(path, data, 0o600))
	return path
}

func buildPublishArgs(filePath string, extraArgs ...string) []string {
	return append([]string{
		"publish", "--file", filePath, "--document-key", "guide", "--title", "Quick start guide",
		"--kind", "quickStart", "--version", "1.0", "--drive-model", manualtest.DriveModel,
	}, extraArgs...)
}
