package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"os"
	"strings"
	"time"

	"hoistline/server/internal/filestore"
	"hoistline/server/internal/manual"
)

func runPublish(ctx context.Context, args []string) (err error) {
	publication, filePath, err := parsePublishFlags(args)
	if err != nil {
		return err
	}
	if err := publication.Validate(); err != nil {
		return err
	}
	catalogue, err := openCatalogue()
	if err != nil {
		return err
	}
	defer catalogue.Close()
	files, err := prepareFileStore()
	if err != nil {
		return err
	}

	staged, err := stageFile(files, filePath)
	if err != nil {
		return fmt.Errorf("publish %s: %w", filePath, err)
	}
	defer func() { err = errors.Join(err, staged.Discard()) }()

	published, err := catalogue.Publish(ctx, publication, staged.Content, staged.Commit)
	if err != nil {
		return err
	}
	fmt.Printf("published %s version %q with id %s\n", published.DocumentKey, published.Version, published.ID)
	return nil
}

func parsePublishFlags(args []string) (publication manual.Publication, filePath string, err error) {
	flags := flag.NewFlagSet("publish", flag.ContinueOnError)
	flags.StringVar(&filePath, "file", "", "`path` of the PDF")
	flags.StringVar(&publication.DocumentKey, "document-key", "", "`key` that identifies the document across its versions")
	flags.StringVar(&publication.Title, "title", "", "`title` that the app shows")
	flags.StringVar(&publication.Version, "version", "", "`label` of this version")
	flags.Func("kind", "`kind` of document: userManual or quickStart", func(value string) error {
		publication.Kind = manual.Kind(value)
		return nil
	})
	flags.Func("drive-model", "drive `model` that the document applies to; repeat for each model", func(value string) error {
		// A list would be stored as one model that no drive reports.
		if strings.Contains(value, ",") {
			return errors.New("repeat the flag for each model instead of separating models with commas")
		}
		publication.DriveModels = append(publication.DriveModels, value)
		return nil
	})
	err = parseRequiredFlags(flags, args)
	return publication, filePath, err
}

func prepareFileStore() (*filestore.Store, error) {
	directory, err := requireEnvironmentVariable("MANUALS_DIRECTORY")
	if err != nil {
		return nil, err
	}
	files, err := filestore.Create(directory)
	if err != nil {
		return nil, err
	}
	if err := files.RemoveStaleStagingFiles(time.Now()); err != nil {
		return nil, err
	}
	return files, nil
}

func stageFile(files *filestore.Store, filePath string) (*filestore.StagedFile, error) {
	source, err := os.Open(filePath)
	if err != nil {
		return nil, err
	}
	defer source.Close()

	// Stage also enforces the limit, but only after copying that many bytes.
	info, err := source.Stat()
	if err != nil {
		return nil, err
	}
	if err := manual.ValidateFileSize(info.Size()); err != nil {
		return nil, err
	}
	return files.Stage(source)
}
