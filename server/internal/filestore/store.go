// Package filestore keeps the manuals' PDF files in a directory, each named by
// its SHA-256.
package filestore

import (
	"errors"
	"fmt"
	"os"
	"path/filepath"

	"hoistline/server/internal/manual"
)

// Store is a directory of files that several processes can share.
type Store struct {
	directory string
}

// Open returns the Store in an existing directory.
func Open(directory string) (*Store, error) {
	info, err := os.Stat(directory)
	if err != nil {
		return nil, fmt.Errorf("open manuals directory: %w", err)
	}
	if !info.IsDir() {
		return nil, fmt.Errorf("open manuals directory: %s is not a directory", directory)
	}
	return &Store{directory: directory}, nil
}

// Create returns the Store in directory, which it creates if it is missing.
func Create(directory string) (*Store, error) {
	if err := os.MkdirAll(directory, 0o755); err != nil {
		return nil, fmt.Errorf("create manuals directory: %w", err)
	}
	return Open(directory)
}

// OpenFile opens the file that holds content. It refuses a file of another
// size, because caches would keep a damaged response for a year.
func (s *Store) OpenFile(content manual.Content) (*os.File, error) {
	file, err := os.Open(s.buildPath(content))
	if err != nil {
		return nil, fmt.Errorf("open manual file: %w", err)
	}
	if err := checkSize(file, content.SizeBytes); err != nil {
		return nil, errors.Join(err, file.Close())
	}
	return file, nil
}

func (s *Store) buildPath(content manual.Content) string {
	return filepath.Join(s.directory, content.SHA256+".pdf")
}

func checkSize(file *os.File, expectedBytes int64) error {
	info, err := file.Stat()
	if err != nil {
		return fmt.Errorf("read size of manual file: %w", err)
	}
	if info.Size() != expectedBytes {
		return fmt.Errorf("manual file %s has %d bytes, expected %d", file.Name(), info.Size(), expectedBytes)
	}
	return nil
}
