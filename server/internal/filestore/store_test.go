package filestore_test

import (
	"bytes"
	"errors"
	"io"
	"io/fs"
	"math/rand/v2"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"testing/iotest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoistline/server/internal/filestore"
	"hoistline/server/internal/manual"
	"hoistline/server/internal/manual/manualtest"
)

const (
	minimalPDF = "%PDF-1.4\nabc\n%%EOF\n"
	// Calculated with sha256sum.
	minimalPDFSHA256 = "4d2d3b1c9a4637b97f1bbab01bace841bfcbb816577624f950a152ce7b91ad5f"
)

func createStore(t *testing.T) (store *filestore.Store, directory string) {
	t.Helper()
	directory = filepath.Join(t.TempDir(), "data", "manuals")
	store, err := filestore.Create(directory)
	require.NoError(t, err)
	return store, directory
}

func stageMinimalPDF(t *testing.T, store *filestore.Store) *filestore.StagedFile {
	t.Helper()
	staged, err := store.Stage(strings.NewReader(minimalPDF))
	require.NoError(t, err)
	return staged
}

func listFileNames(t *testing.T, directory string) []string {
	t.Helper()
	names, err := fs.Glob(os.DirFS(directory), "*")
	require.NoError(t, err)
	return names
}

func TestCommitNamesTheFileByItsHash(t *testing.T) {
	store, directory := createStore(t)
	staged := stageMinimalPDF(t, store)

	require.NoError(t, staged.Commit())
	require.NoError(t, staged.Discard())

	assert.Equal(t, manual.Content{SizeBytes: 19, SHA256: minimalPDFSHA256}, staged.Content)
	assert.Equal(t, []string{minimalPDFSHA256 + ".pdf"}, listFileNames(t, directory))
}

func TestCommitMakesTheFileReadableByOtherUsers(t *testing.T) {
	store, directory := createStore(t)

	require.NoError(t, stageMinimalPDF(t, store).Commit())

	info, err := os.Stat(filepath.Join(directory, minimalPDFSHA256+".pdf"))
	require.NoError(t, err)
	assert.Equal(t, fs.FileMode(0o644), info.Mode())
}

func TestOpenFileReturnsTheCommittedBytes(t *testing.T) {
	store, _ := createStore(t)
	expected := manualtest.BuildPDF("guide", 100_000)
	staged, err := store.Stage(bytes.NewReader(expected))
	require.NoError(t, err)
	require.NoError(t, staged.Commit())

	file, err := store.OpenFile(staged.Content)

	require.NoError(t, err)
	defer file.Close()
	actual, err := io.ReadAll(file)
	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestOpenFileDoesNotFindAStagedFile(t *testing.T) {
	store, _ := createStore(t)

	_, err := store.OpenFile(stageMinimalPDF(t, store).Content)

	assert.ErrorIs(t, err, fs.ErrNotExist)
}

func TestOpenFileRefusesAFileOfAnotherSize(t *testing.T) {
	store, directory := createStore(t)
	staged := stageMinimalPDF(t, store)
	require.NoError(t, staged.Commit())
	require.NoError(t, os.Truncate(filepath.Join(directory, minimalPDFSHA256+".pdf"), 5))

	_, err := store.OpenFile(staged.Content)

	assert.ErrorContains(t, err, "has 5 bytes, expected 19")
}

func TestDiscardRemovesAnUncommittedFile(t *testing.T) {
	store, directory := createStore(t)

	require.NoError(t, stageMinimalPDF(t, store).Discard())

	assert.Empty(t, listFileNames(t, directory))
}

func TestFailedStageLeavesNoFile(t *testing.T) {
	testCases := map[string]io.Reader{
		"not a PDF":             strings.NewReader("plain text"),
		"device error":          io.MultiReader(strings.NewReader(minimalPDF), iotest.ErrReader(errors.New("device error"))),
		"larger than the limit": io.MultiReader(strings.NewReader(minimalPDF), rand.NewChaCha8([32]byte{})),
	}
	for expectedMessage, source := range testCases {
		t.Run(expectedMessage, func(t *testing.T) {
			store, directory := createStore(t)

			_, err := store.Stage(source)

			require.ErrorContains(t, err, expectedMessage)
			assert.Empty(t, listFileNames(t, directory))
		})
	}
}

func TestRemoveStaleStagingFilesKeepsARecentOne(t *testing.T) {
	store, _ := createStore(t)
	staged := stageMinimalPDF(t, store)

	require.NoError(t, store.RemoveStaleStagingFiles(time.Now().Add(23*time.Hour)))

	assert.NoError(t, staged.Commit())
}

func TestRemoveStaleStagingFilesRemovesOnlyStagingFiles(t *testing.T) {
	store, directory := createStore(t)
	require.NoError(t, stageMinimalPDF(t, store).Commit())
	stageMinimalPDF(t, store)

	require.NoError(t, store.RemoveStaleStagingFiles(time.Now().Add(25*time.Hour)))

	assert.Equal(t, []string{minimalPDFSHA256 + ".pdf"}, listFileNames(t, directory))
}

func TestOpenRefusesAPathThatIsAFile(t *testing.T) {
	path := filepath.Join(t.TempDir(), "file")
	require.NoError(t, os.WriteFile(path, nil, 0o600))

	_, err := filestore.Open(path)

	assert.ErrorContains(t, err, "is not a directory")
}
