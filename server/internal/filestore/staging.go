package filestore

import (
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"strings"
	"time"

	"hoistline/server/internal/manual"
)

const (
	stagingPrefix = ".staging-"
	// A younger staging file may belong to a publish that is still running.
	staleStagingAge = 24 * time.Hour
)

// StagedFile is a complete, validated PDF under a temporary name.
type StagedFile struct {
	Content manual.Content

	store *Store
	path  string
}

// Stage copies source into the store under a temporary name, and returns
// manual.ErrInvalid unless the copy is a PDF within the size limit. The copy is
// what is hashed and validated, so a source that changes meanwhile is harmless.
// The caller must call Discard on the result.
func (s *Store) Stage(source io.Reader) (*StagedFile, error) {
	file, err := os.CreateTemp(s.directory, stagingPrefix+"*")
	if err != nil {
		return nil, fmt.Errorf("create staging file: %w", err)
	}
	content, err := writePDF(file, source)
	staged := &StagedFile{Content: content, store: s, path: file.Name()}
	if err := errors.Join(err, file.Close()); err != nil {
		return nil, errors.Join(err, staged.Discard())
	}
	return staged, nil
}

// Commit gives the file its final name, atomically and durably. It replaces an
// existing file of that name, which repairs a damaged one.
func (f *StagedFile) Commit() error {
	if err := os.Rename(f.path, f.store.buildPath(f.Content)); err != nil {
		return fmt.Errorf("commit staging file: %w", err)
	}
	// The new name survives a power failure only after the directory is synced.
	directory, err := os.Open(f.store.directory)
	if err != nil {
		return fmt.Errorf("sync manuals directory: %w", err)
	}
	return errors.Join(directory.Sync(), directory.Close())
}

// Discard removes the temporary file. After Commit it does nothing.
func (f *StagedFile) Discard() error {
	if err := os.Remove(f.path); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("discard staging file: %w", err)
	}
	return nil
}

// RemoveStaleStagingFiles removes the temporary files of killed processes.
func (s *Store) RemoveStaleStagingFiles(now time.Time) error {
	entries, err := os.ReadDir(s.directory)
	if err != nil {
		return fmt.Errorf("list manuals directory: %w", err)
	}
	for _, entry := range entries {
		if !strings.HasPrefix(entry.Name(), stagingPrefix) {
			continue
		}
		info, err := entry.Info()
		if err == nil && now.Sub(info.ModTime()) > staleStagingAge {
			err = os.Remove(filepath.Join(s.directory, entry.Name()))
		}
		// A concurrent publish may have renamed or removed the file.
		if err != nil && !errors.Is(err, fs.ErrNotExist) {
			return fmt.Errorf("remove stale staging file: %w", err)
		}
	}
	return nil
}

func writePDF(file *os.File, source io.Reader) (manual.Content, error) {
	hash := sha256.New()
	// One byte past the limit is enough for ValidatePDF to refuse the file.
	sizeBytes, err := io.Copy(io.MultiWriter(file, hash), io.LimitReader(source, manual.MaxFileSizeBytes+1))
	if err != nil {
		return manual.Content{}, fmt.Errorf("copy to staging file: %w", err)
	}
	if err := manual.ValidatePDF(file, sizeBytes); err != nil {
		return manual.Content{}, err
	}
	// CreateTemp uses mode 0600, but the server may run as another user.
	if err := file.Chmod(0o644); err != nil {
		return manual.Content{}, fmt.Errorf("set mode of staging file: %w", err)
	}
	if err := file.Sync(); err != nil {
		return manual.Content{}, fmt.Errorf("sync staging file: %w", err)
	}
	return manual.Content{SizeBytes: sizeBytes, SHA256: hex.EncodeToString(hash.Sum(nil))}, nil
}
